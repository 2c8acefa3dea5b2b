import { Button } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoSearch } from 'react-icons/io5';

import { EmptyState } from '../EmptyState';

export function NoMatchState({ onClearFilters }: { onClearFilters: () => void }): ReactElement {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon={IoSearch}
      tone="gray"
      title={t('list.noMatchTitle')}
      text={t('list.noMatchText')}
      action={
        <Button variant="light" onClick={onClearFilters}>
          {t('list.clearFilters')}
        </Button>
      }
    />
  );
}
