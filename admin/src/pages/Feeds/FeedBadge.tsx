import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoAlertCircle, IoCheckmarkCircle, IoPauseCircle, IoTime } from 'react-icons/io5';

import type { FeedRead } from '../../api/generated';
import { StatusBadge } from '../../components/StatusBadge';
import { getFeedState } from './feedState';

const APPEARANCE_BY_STATE = {
  paused: { icon: IoPauseCircle, tone: 'gray' },
  waiting: { icon: IoTime, tone: 'blue' },
  failing: { icon: IoAlertCircle, tone: 'red' },
  working: { icon: IoCheckmarkCircle, tone: 'green' },
} as const;

export function FeedBadge({ feed }: { feed: FeedRead }): ReactElement {
  const { t } = useTranslation('feeds');
  const state = getFeedState(feed);
  return <StatusBadge label={t(`states.${state}`)} {...APPEARANCE_BY_STATE[state]} />;
}
