import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoSync } from 'react-icons/io5';

import { listFeedsOptions } from '../../api/generated/@tanstack/react-query.gen';
import { EmptyState } from '../../components/EmptyState';
import { APPEARANCE_BY_ACTION, APPEARANCE_BY_KIND } from '../../components/imports/appearance';
import { CreateButton } from '../../components/list/CreateButton';
import { ListRow, RowList } from '../../components/list/ListRow';
import { Page } from '../../components/Page';
import { QueryBoundary } from '../../components/QueryBoundary';
import { StatusBadge } from '../../components/StatusBadge';
import { FeedBadge } from './FeedBadge';
import { STATUS_REFRESH_INTERVAL_MS } from './feedState';

export function FeedListPage(): ReactElement {
  const { t } = useTranslation(['feeds', 'importResults']);
  const feedsQuery = useQuery({
    ...listFeedsOptions(),
    refetchInterval: STATUS_REFRESH_INTERVAL_MS,
  });

  return (
    <Page
      title={t('title')}
      subtitle={t('subtitle')}
      actions={<CreateButton label={t('create')} />}
    >
      <QueryBoundary query={feedsQuery}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState icon={IoSync} title={t('emptyTitle')} text={t('emptyText')} />
          ) : (
            <RowList>
              {items.map((feed) => (
                <ListRow
                  key={feed.id}
                  to={feed.id}
                  title={t(`importResults:kinds.${feed.kind}`)}
                  subtitle={feed.url}
                  {...APPEARANCE_BY_KIND[feed.kind]}
                >
                  {!!feed.status.summary?.rejectedCount && (
                    <StatusBadge
                      label={t('skipped', { itemCount: feed.status.summary.rejectedCount })}
                      {...APPEARANCE_BY_ACTION.rejected}
                      tone="yellow"
                    />
                  )}
                  <FeedBadge feed={feed} />
                </ListRow>
              ))}
            </RowList>
          )
        }
      </QueryBoundary>
    </Page>
  );
}
