import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReportCategory } from '../../api/generated';
import { zReportCategory } from '../../api/generated/zod.gen';
import { playSelectionHaptic } from '../../components/haptics';
import { OptionGrid, OptionTile } from '../../components/OptionTile';
import { FieldLabel, FieldMessage } from '../../components/TextField';
import { CATEGORY_ICONS } from './appearance';

type CategoryGridProps = {
  value: ReportCategory | null;
  onChange: (category: ReportCategory) => void;
  error?: string;
};

export function CategoryGrid({ value, onChange, error }: CategoryGridProps): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <FieldLabel title={t('reports.form.category')} />
      <OptionGrid role="radiogroup" aria-label={t('reports.form.category')}>
        {zReportCategory.options.map((category) => {
          const isSelected = category === value;
          const icon = CATEGORY_ICONS[category];
          return (
            <OptionTile
              key={category}
              role="radio"
              aria-checked={isSelected}
              icon={isSelected ? icon : `${icon}-outline`}
              title={t(`reports.categories.${category}`)}
              variant={isSelected ? 'selected' : 'plain'}
              onPress={() => {
                playSelectionHaptic();
                onChange(category);
              }}
            />
          );
        })}
      </OptionGrid>
      <FieldMessage error={error} />
    </>
  );
}
