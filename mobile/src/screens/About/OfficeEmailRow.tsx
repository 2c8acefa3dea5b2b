import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { composeEmail } from '../../components/deviceActions';
import { ListRow } from '../../components/ListRow';

export function OfficeEmailRow({ address }: { address: string }): ReactElement {
  const { t } = useTranslation();

  return (
    <ListRow
      role="link"
      icon="mail"
      tone="info"
      title={t('about.writeToOffice')}
      subtitle={address}
      onPress={() => composeEmail(address)}
    />
  );
}
