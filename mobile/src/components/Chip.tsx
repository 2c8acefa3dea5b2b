import type { ReactElement, ReactNode } from 'react';
import { ScrollView, type StyleProp, View, type ViewStyle } from 'react-native';

import { createStyles, RADIUS, SPACING } from '../theme';
import { AppText } from './AppText';
import { playSelectionHaptic } from './haptics';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type ChipProps = {
  title: string;
  onPress: () => void;
  label?: string;
  icon?: IconName;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** A selected chip without an icon shows a tick, so that colour is not the only signal. */
export function Chip({
  title,
  onPress,
  label = title,
  icon,
  role = 'button',
  isSelected = false,
  style,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'foreground';
  const visibleIcon = icon ?? (isSelected ? 'checkmark' : undefined);

  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      style={[styles.chip, isSelected && styles.selectedChip, style]}
    >
      {visibleIcon && <Icon name={visibleIcon} size={18} color={color} />}
      <AppText variant="control" color={color}>
        {title}
      </AppText>
    </Touchable>
  );
}

type ChipRowProps = { children: ReactNode; isWrapping?: boolean };

/** Scrolls sideways, out to the screen's edges, unless it wraps into lines. */
export function ChipRow({ children, isWrapping }: ChipRowProps): ReactElement {
  const styles = useStyles();
  if (isWrapping) return <View style={styles.wrappingRow}>{children}</View>;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

type ChipGroupProps<Value> = {
  label: string;
  options: { value: Value; title: string }[];
  value: Value;
  onChange: (value: Value) => void;
  isWrapping?: boolean;
};

/** One choice out of several. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  isWrapping,
}: ChipGroupProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      <ChipRow isWrapping={isWrapping}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            title={option.title}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const useStyles = createStyles(({ colors, outline }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs + 2,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.full,
    backgroundColor: colors.card,
    ...outline,
  },
  selectedChip: { backgroundColor: colors.primary },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  rowContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
}));
