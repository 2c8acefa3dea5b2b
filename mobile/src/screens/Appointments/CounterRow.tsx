import type { ReactElement } from 'react';

import type { CounterIcon, CounterSummary } from '../../api/generated';
import type { IconName } from '../../components/Icon';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { formatCounterDetails } from './appointmentText';

const COUNTER_ICONS: Record<CounterIcon, IconName> = {
  document: 'document-text',
  id_card: 'card',
  home: 'home',
  family: 'heart',
  car: 'car',
  pet: 'paw',
  business: 'briefcase',
  payment: 'cash',
};

type CounterRowProps = Pick<ListRowProps, 'subtitle' | 'actionTitle' | 'onPress'> & {
  counter: CounterSummary;
};

export function CounterRow({ counter, ...rowProps }: CounterRowProps): ReactElement {
  return (
    <ListRow
      icon={COUNTER_ICONS[counter.icon]}
      tone="info"
      title={counter.name}
      subtitle={formatCounterDetails(counter)}
      {...rowProps}
    />
  );
}
