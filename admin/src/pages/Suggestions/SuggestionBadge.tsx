import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCheckmarkCircle, IoMailUnread } from 'react-icons/io5';

import type { SuggestionStatus } from '../../api/generated';
import { StatusBadge } from '../../components/StatusBadge';

const BADGE_STYLES = {
  new: { tone: 'blue', icon: IoMailUnread },
  handled: { tone: 'green', icon: IoCheckmarkCircle },
} as const;

export function SuggestionBadge({ status }: { status: SuggestionStatus }): ReactElement {
  const { t } = useTranslation('suggestions');
  return <StatusBadge label={t(`statuses.${status}`)} {...BADGE_STYLES[status]} />;
}
