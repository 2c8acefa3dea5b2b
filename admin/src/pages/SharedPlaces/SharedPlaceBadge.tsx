import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCheckmarkCircle, IoCloseCircle, IoTime } from 'react-icons/io5';

import type { SharedPlaceStatus } from '../../api/generated';
import { StatusBadge } from '../../components/StatusBadge';

const APPEARANCE_BY_STATUS = {
  pending: { icon: IoTime, tone: 'blue' },
  approved: { icon: IoCheckmarkCircle, tone: 'green' },
  rejected: { icon: IoCloseCircle, tone: 'red' },
} as const;

export function SharedPlaceBadge({ status }: { status: SharedPlaceStatus }): ReactElement {
  const { t } = useTranslation('sharedPlaces');
  return <StatusBadge label={t(`statuses.${status}`)} {...APPEARANCE_BY_STATUS[status]} />;
}
