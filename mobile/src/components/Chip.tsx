import type { ReactElement, ReactNode } from 'react';
import { ScrollView, type StyleProp, View, type ViewStyle } from 'react-native';

import { createStyles, RADIUS, SPACING } from '../theme';
import { AppText } from './AppText';
import { playSelectionHaptic } from './haptics';
import { useColumnCount } from './hooks/useColumnCount';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const MIN_GRID_CHIP_WIDTH = 74;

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

/** Scrolls sideways, out to the screen's edges. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();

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
  /** Lays out short options as a grid of equal cells instead of a scrolling row. */
  isGrid?: boolean;
};

/** One choice out of several. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  isGrid,
}: ChipGroupProps<Value>): ReactElement {
  const styles = useStyles();
  const columnCount = Math.min(Math.max(useColumnCount(MIN_GRID_CHIP_WIDTH), 2), 4);
  const cellStyle = [styles.cell, { width: `${100 / columnCount}%` as const }];
  const chips = options.map((option) => {
    const chip = (
      <Chip
        key={String(option.value)}
        role="radio"
        title={option.title}
        isSelected={option.value === value}
        onPress={() => onChange(option.value)}
        style={isGrid && styles.gridChip}
      />
    );
    return isGrid ? (
      <View key={String(option.value)} style={cellStyle}>
        {chip}
      </View>
    ) : (
      chip
    );
  });

  return (
    <View role="radiogroup" aria-label={label} style={isGrid && styles.grid}>
      {isGrid ? chips : <ChipRow>{chips}</ChipRow>}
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
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { padding: SPACING.xs },
  gridChip: { paddingHorizontal: 0, gap: 2 },
  rowContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
}));
