import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, SPACING, type Tone, useTheme } from '../theme';
import { joinSpokenParts } from '../utils/text';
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
  onPress,
  children,
  style,
  ...touchableProps
}: ListRowProps): ReactElement {
  const { isLargeText } = useTheme();
  const styles = useStyles();
  const action = actionTitle && (
    <AppText variant="control" color="primary">
      {actionTitle}
    </AppText>
  );
  const accessory = trailing ?? action;
  const hasChevron = onPress && accessory === undefined && !isLargeText;

  const content = (
    <>
      {leading ?? (icon && !isLargeText && <IconTile icon={icon} tone={tone} />)}
      <View style={styles.texts}>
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
    <Touchable
      label={label}
      onPress={() => onPress()}
      style={[styles.row, style]}
      {...touchableProps}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={label} style={[styles.row, style]}>
      {content}
    </View>
  );
}

const useStyles = createStyles(({ isLargeText }) => ({
  row: {
    minHeight: 60,
    flexDirection: isLargeText ? 'column' : 'row',
    alignItems: isLargeText ? 'flex-start' : 'center',
    justifyContent: 'center',
    gap: isLargeText ? SPACING.sm : SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  texts: { gap: 2, ...(isLargeText ? { alignSelf: 'stretch' } : { flex: 1 }) },
}));
