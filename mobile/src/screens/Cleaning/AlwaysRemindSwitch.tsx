import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/Card';
import { confirmReminderPermission } from '../../components/hooks/useReminder';
import { SwitchRow } from '../../components/SelectionRows';
import { setAlwaysOnForSavedStreet, useReminderStore } from '../../storage/reminderStore';

function changeSetting(isOn: boolean): void {
  setAlwaysOnForSavedStreet(isOn);
  if (isOn) void confirmReminderPermission();
}

export function AlwaysRemindSwitch(): ReactElement {
  const { t } = useTranslation();
  const isOn = useReminderStore((state) => state.isAlwaysOnForSavedStreet);

  return (
    <ListGroup>
      <SwitchRow
        title={t('cleaning.alwaysRemind')}
        subtitle={t('cleaning.alwaysRemindHint')}
        isOn={isOn}
        onChange={changeSetting}
      />
    </ListGroup>
  );
}
