import { Alert, Button, Text } from '@mantine/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  getFeedOptions,
  requestFeedPollMutation,
} from '../../api/generated/@tanstack/react-query.gen';
import { SummaryDetails } from '../../components/imports/ImportSummary';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Section } from '../../components/Section';
import { showSuccess } from '../../components/toasts';
import { useDistrictTime } from '../../hooks/useDistrictTime';
import { FeedBadge } from './FeedBadge';
import { STATUS_REFRESH_INTERVAL_MS } from './feedState';

export function FeedStatusSection({ feedId }: { feedId: string }): ReactElement {
  const { t } = useTranslation('feeds');
  const { formatDateTime } = useDistrictTime();
  const path = { id: feedId };
  const feedQuery = useQuery({
    ...getFeedOptions({ path }),
    refetchInterval: STATUS_REFRESH_INTERVAL_MS,
  });
  const pollRequest = useMutation({
    ...requestFeedPollMutation(),
    onSuccess: () => showSuccess(t('status.requested')),
  });

  return (
    <QueryBoundary query={feedQuery}>
      {(feed) => (
        <Section title={t('status.title')} actions={<FeedBadge feed={feed} />}>
          {feed.status.lastError && (
            <Alert color="red">
              {feed.status.lastError} {t('status.dataKept')}
            </Alert>
          )}
          <Text size="sm" c="dimmed">
            {feed.status.lastSuccessAt
              ? t('status.lastSuccess', { time: formatDateTime(feed.status.lastSuccessAt) })
              : t('status.neverRead')}
          </Text>
          {feed.status.summary && <SummaryDetails summary={feed.status.summary} />}
          {feed.isEnabled && (
            <Button
              variant="light"
              loading={pollRequest.isPending}
              onClick={() => pollRequest.mutate({ path })}
            >
              {t('status.poll')}
            </Button>
          )}
        </Section>
      )}
    </QueryBoundary>
  );
}
