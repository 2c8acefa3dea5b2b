import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, RADIUS, SPACING, type Tone, TONES, useTheme } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type BadgeProps = { title: string; icon?: IconName; tone?: Tone };

export function Badge({ title, icon, tone = 'primary' }: BadgeProps): ReactElement {
  const { colors, textScale } = useTheme();
  const styles = useStyles();
  const { content, container } = TONES[tone];

  return (
    <View style={styles.wrapper}>
      <View style={[styles.badge, { backgroundColor: colors[container] }]}>
        {icon && <Icon name={icon} size={14 * textScale} color={content} />}
        <AppText variant="label" color={content}>
          {title}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ outline }) => ({
  // Keeps the badge as wide as its text inside a column.
  wrapper: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm + 2,
    paddingVertical: SPACING.xs + 1,
    borderRadius: RADIUS.tile,
    ...outline,
  },
}));
