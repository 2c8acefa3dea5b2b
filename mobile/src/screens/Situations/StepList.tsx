import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { createStyles, RADIUS, SPACING, useTheme } from '../../theme';

export function StepList({ steps }: { steps: string[] }): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const styles = useStyles();

  return (
    <Card style={styles.card}>
      {steps.map((text, index) => {
        const isLast = index === steps.length - 1;
        const label = t('situations.stepLabel', { number: index + 1, total: steps.length, text });
        return (
          <View key={index} accessible aria-label={label} style={styles.step}>
            <View style={styles.rail}>
              <View style={styles.marker}>
                <AppText variant="control" color="onPrimary">
                  {index + 1}
                </AppText>
              </View>
              {!isLast && !isLargeText && <View style={styles.line} />}
            </View>
            <AppText style={[styles.text, !isLast && styles.spacedText]}>{text}</AppText>
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = createStyles(({ colors, typography, isLargeText }) => {
  const markerSize = (typography.control.lineHeight ?? 0) + SPACING.sm;
  return {
    card: { gap: 0 },
    step: isLargeText ? { gap: SPACING.xs } : { flexDirection: 'row', gap: SPACING.md },
    rail: { alignItems: isLargeText ? 'flex-start' : 'center' },
    marker: {
      minWidth: markerSize,
      height: markerSize,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.full,
      backgroundColor: colors.primary,
    },
    line: { flex: 1, width: 2, marginVertical: SPACING.xs, backgroundColor: colors.divider },
    text: isLargeText ? {} : { flex: 1, paddingTop: 2 },
    spacedText: { paddingBottom: SPACING.xl },
  };
});
