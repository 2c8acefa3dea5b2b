import type { ReactElement } from 'react';

import { Screen } from '../../components/Screen';
import { SosButton } from '../../components/SosButton';
import { useDistrictStore } from '../../storage/districtStore';

export function HomeScreen(): ReactElement {
  const districtName = useDistrictStore((district) => district.name);
  return (
    <Screen title={districtName} actions={<SosButton />}>
      {null}
    </Screen>
  );
}
