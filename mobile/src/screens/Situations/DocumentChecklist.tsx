import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LifeSituationRead } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { ListGroup } from '../../components/Card';
import { playSelectionHaptic } from '../../components/haptics';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { toggleChecklistItem, useChecklistStore } from '../../storage/checklistStore';

export function DocumentChecklist({ situation }: { situation: LifeSituationRead }): ReactElement {
  const { t } = useTranslation();
  const checkedNames = useChecklistStore((checklists) => checklists[situation.id]) ?? [];
  const { documents } = situation;
  const readyCount = documents.filter((name) => checkedNames.includes(name)).length;

  return (
    <>
      <SectionHeader title={t('situations.documents')} />
      <ListGroup>
        {documents.map((name, index) => {
          const isChecked = checkedNames.includes(name);
          return (
            <ListRow
              key={index}
              role="checkbox"
              isAlwaysInline
              aria-checked={isChecked}
              title={name}
              leading={
                <Icon
                  name={isChecked ? 'checkbox' : 'square-outline'}
                  size={28}
                  color={isChecked ? 'primary' : 'foregroundMuted'}
                />
              }
              trailing={false}
              onPress={() => {
                playSelectionHaptic();
                toggleChecklistItem(situation.id, name);
              }}
            />
          );
        })}
      </ListGroup>
      <AppText variant="secondary" color="foregroundMuted">
        {t('situations.readyCount', { readyCount, total: documents.length })}
      </AppText>
    </>
  );
}
