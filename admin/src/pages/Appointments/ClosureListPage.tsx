import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoLockClosed } from 'react-icons/io5';

import { listClosures } from '../../api/generated';
import { EmptyState } from '../../components/EmptyState';
import { CreateButton } from '../../components/list/CreateButton';
import { ListRow } from '../../components/list/ListRow';
import { PagedList } from '../../components/list/PagedList';
import { Page } from '../../components/Page';
import { useDistrictTime } from '../../hooks/useDistrictTime';
import { joinDetails } from '../../utils/joinDetails';
import { useCounters } from './useCounters';

export function ClosureListPage(): ReactElement {
  const { t } = useTranslation('appointments');
  const { formatDateTime } = useDistrictTime();
  const counters = useCounters();

  return (
    <Page
      title={t('closures.title')}
      subtitle={t('closures.holidays')}
      backTo=".."
      actions={<CreateButton label={t('closures.create')} />}
    >
      <PagedList
        queryKey={['closures']}
        fetchPage={() => listClosures()}
        emptyState={
          <EmptyState
            icon={IoLockClosed}
            title={t('closures.emptyTitle')}
            text={t('closures.emptyText')}
          />
        }
        renderRow={({ id, counterId, reason, startsAt, endsAt }) => (
          <ListRow
            to={id}
            icon={IoLockClosed}
            tone="yellow"
            title={reason}
            subtitle={joinDetails(
              counterId
                ? counters.find((counter) => counter.id === counterId)?.name
                : t('closures.allCounters'),
              `${formatDateTime(startsAt)} – ${formatDateTime(endsAt)}`,
            )}
          />
        )}
      />
    </Page>
  );
}
