import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoBulb, IoCheckmarkCircle, IoMailUnread } from 'react-icons/io5';

import { listAdminSuggestions, type AdminSuggestionRead } from '../../api/generated';
import { zSuggestionStatus } from '../../api/generated/zod.gen';
import { FilterChips } from '../../components/list/FilterChips';
import { ListPage } from '../../components/list/ListPage';
import { ListRow } from '../../components/list/ListRow';
import { StatusBadge } from '../../components/StatusBadge';
import { useDistrictTime } from '../../hooks/useDistrictTime';
import { useSearchParameter } from '../../hooks/useSearchParameter';
import { SuggestionPanel } from './SuggestionPanel';

const BADGE_STYLES = {
  new: { tone: 'blue', icon: IoMailUnread },
  handled: { tone: 'green', icon: IoCheckmarkCircle },
} as const;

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
          <StatusBadge
            label={t(`statuses.${suggestion.status}`)}
            {...BADGE_STYLES[suggestion.status]}
          />
        </ListRow>
      )}
      panel={
        selectedSuggestion && (
          <SuggestionPanel
            key={selectedSuggestion.id}
            suggestion={selectedSuggestion}
            onChange={setSelectedSuggestion}
            onClose={() => setSelectedSuggestion(undefined)}
          />
        )
      }
    />
  );
}
