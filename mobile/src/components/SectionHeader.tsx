import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, SPACING } from '../theme';
import { AppText } from './AppText';
import { TextButton } from './Button';

type SectionHeaderProps = { title: string; action?: { title: string; onPress: () => void } };

export function SectionHeader({ title, action }: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {action && <TextButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TARGET_SIZE,
    marginBottom: -SPACING.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
