import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, type Tone, useTheme } from '../theme';
import { joinSpokenParts } from '../utils/text';
import { ActionText } from './ActionText';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './Tiles';
import { Touchable, type TouchableProps } from './Touchable';

export type ListRowProps = Omit<TouchableProps, 'label' | 'onPress'> & {
  title: string;
  subtitle?: string | null;
  /** The accessible name; the title and subtitle by default. */
  label?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile: a date tile or a thumbnail. */
  leading?: ReactNode;
  /** Replaces the chevron. It must not be a control: the whole row is one. */
  trailing?: ReactNode;
  /** Words in place of the chevron that say what a tap does, such as "Change". */
  actionTitle?: string;
  /** Keeps a narrow `leading` or `trailing`, such as a tick, beside the title in large text. */
  isAlwaysInline?: boolean;
  onPress?: () => void;
};

/** One row of a `ListGroup` or `GroupedList`. Its children stand under the subtitle. */
export function ListRow({
  title,
  subtitle,
  actionTitle,
  label = joinSpokenParts(title, subtitle, actionTitle),
  icon,
  tone,
  leading,
  trailing,
  isAlwaysInline = false,
  onPress,
  children,
  style,
  ...touchableProps
}: ListRowProps): ReactElement {
  const { isLargeText } = useTheme();
  const isStacked = isLargeText && !isAlwaysInline;
  const rowStyle = [styles.row, isStacked && styles.stackedRow, style];
  const action = actionTitle && <ActionText title={actionTitle} />;
  const accessory = trailing ?? action;
  const hasChevron = onPress && accessory === undefined && !isLargeText;

  const content = (
    <>
      {leading ?? (icon && !isLargeText && <IconTile icon={icon} tone={tone} />)}
      <View style={isStacked ? styles.stackedTexts : styles.texts}>
        <AppText variant="rowTitle">{title}</AppText>
        {subtitle ? (
          <AppText variant="secondary" color="foregroundMuted">
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </View>
      {accessory}
      {hasChevron && <Icon name="chevron-forward" size={18} color="foregroundMuted" />}
    </>
  );

  return onPress ? (
    <Touchable label={label} onPress={() => onPress()} style={rowStyle} {...touchableProps}>
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={label} style={rowStyle}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  stackedRow: { flexDirection: 'column', alignItems: 'flex-start', gap: SPACING.sm },
  texts: { flex: 1, gap: 2 },
  stackedTexts: { alignSelf: 'stretch', gap: 2 },
});
