import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoBulb } from 'react-icons/io5';

import { listAdminSuggestions, type AdminSuggestionRead } from '../../api/generated';
import { zSuggestionStatus } from '../../api/generated/zod.gen';
import { DetailPanel } from '../../components/DetailPanel';
import { FilterChips } from '../../components/list/FilterChips';
import { ListPage } from '../../components/list/ListPage';
import { ListRow } from '../../components/list/ListRow';
import { useDistrictTime } from '../../hooks/useDistrictTime';
import { useSearchParameter } from '../../hooks/useSearchParameter';
import { SuggestionBadge } from './SuggestionBadge';
import { SuggestionPanel } from './SuggestionPanel';

export function SuggestionsPage(): ReactElement {
  const { t } = useTranslation(['suggestions', 'common']);
  const { formatDateTime } = useDistrictTime();
  const [status, setStatus] = useSearchParameter('status', zSuggestionStatus.options);
  const [selectedSuggestion, setSelectedSuggestion] = useState<AdminSuggestionRead>();
  const statusOptions = zSuggestionStatus.options.map((value) => ({
    value,
    label: t(`statuses.${value}`),
  }));

  return (
    <ListPage
      title={t('title')}
      emptyIcon={IoBulb}
      emptyText={t('empty')}
      filters={
        <FilterChips
          options={[{ value: undefined, label: t('common:all') }, ...statusOptions]}
          value={status}
          onChange={setStatus}
        />
      }
      queryKey={['suggestions', status]}
      fetchPage={(parameters) => listAdminSuggestions({ query: { ...parameters, status } })}
      renderRow={(suggestion) => (
        <ListRow
          icon={IoBulb}
          tone="yellow"
          title={suggestion.text}
          subtitle={`${formatDateTime(suggestion.createdAt)} · ${suggestion.email ?? t('noEmail')}`}
          isSelected={suggestion.id === selectedSuggestion?.id}
          onClick={() => setSelectedSuggestion(suggestion)}
        >
          <SuggestionBadge status={suggestion.status} />
        </ListRow>
      )}
      panel={
        selectedSuggestion && (
          <DetailPanel key={selectedSuggestion.id}>
            <SuggestionPanel
              suggestion={selectedSuggestion}
              onChange={setSelectedSuggestion}
              onClose={() => setSelectedSuggestion(undefined)}
            />
          </DetailPanel>
        )
      }
    />
  );
}
