import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listReportPinsOptions } from '../../api/generated/@tanstack/react-query.gen';
import { POLL_INTERVAL_MS } from '../../api/polling';
import { DistrictMap } from '../../components/DistrictMap/DistrictMap';
import { CATEGORY_APPEARANCES } from './appearance';
import type { ReportFilter } from './useReportFilter';

type Props = { filter: ReportFilter; selectedId?: string; onSelect: (reportId: string) => void };

export function QueueMap({ filter, selectedId, onSelect }: Props): ReactElement {
  const { t } = useTranslation('reports');
  const { data } = useQuery({
    ...listReportPinsOptions({ query: filter }),
    placeholderData: keepPreviousData,
    refetchInterval: POLL_INTERVAL_MS,
  });
  const pins = useMemo(
    () =>
      (data?.items ?? []).map(({ category, ...pin }) => ({
        ...pin,
        ...CATEGORY_APPEARANCES[category],
        label: `${t(`categories.${category}`)} ${pin.id}`,
      })),
    [data, t],
  );

  return (
    <DistrictMap
      // The map frames the pins that it is mounted with.
      key={data ? 'loaded' : 'loading'}
      label={t('map')}
      pins={pins}
      selectedPinId={selectedId}
      onSelectPin={onSelect}
      height={230}
    />
  );
}
