import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ReportCategory } from '../../api/generated';
import { zReportCategory } from '../../api/generated/zod.gen';
import { AppText } from '../../components/AppText';
import { playSelectionHaptic } from '../../components/haptics';
import { Icon } from '../../components/Icon';
import { FieldMessage } from '../../components/TextField';
import { Touchable } from '../../components/Touchable';
import { createStyles, RADIUS, SPACING } from '../../theme';
import { CATEGORY_ICONS } from './appearance';

type CategoryGridProps = {
  value: ReportCategory | null;
  onChange: (category: ReportCategory) => void;
  error?: string;
};

export function CategoryGrid({ value, onChange, error }: CategoryGridProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <>
      <View role="radiogroup" aria-label={t('reports.form.category')} style={styles.grid}>
        {zReportCategory.options.map((category) => {
          const isSelected = category === value;
          const color = isSelected ? 'onPrimary' : 'foreground';
          const icon = CATEGORY_ICONS[category];
          return (
            <Touchable
              key={category}
              role="radio"
              aria-checked={isSelected}
              label={t(`reports.categories.${category}`)}
              onPress={() => {
                playSelectionHaptic();
                onChange(category);
              }}
              style={[styles.tile, isSelected && styles.selectedTile]}
            >
              <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
              <View style={styles.title}>
                {isSelected && <Icon name="checkmark" size={16} color={color} />}
                <AppText variant="control" color={color}>
                  {t(`reports.categories.${category}`)}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
      <FieldMessage error={error} />
    </>
  );
}

const useStyles = createStyles(({ colors, outline, isLargeText }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    flexBasis: isLargeText ? '100%' : '30%',
    flexDirection: isLargeText ? 'row' : 'column',
    alignItems: 'center',
    gap: isLargeText ? SPACING.md : 2,
    paddingHorizontal: isLargeText ? SPACING.lg : 0,
    paddingVertical: SPACING.sm + 2,
    borderRadius: RADIUS.field,
    backgroundColor: colors.card,
    ...outline,
  },
  selectedTile: { backgroundColor: colors.primary },
  title: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 2 },
}));
