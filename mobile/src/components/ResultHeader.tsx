import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { createStyles, RADIUS, SPACING, type Tone, TONES, useTheme } from '../theme';
import { AppText } from './AppText';
import { useAnnouncement } from './hooks/accessibility';
import { Icon, type IconName } from './Icon';
import { ScreenTitle } from './ScreenTitle';

type ResultHeaderProps = { icon: IconName; tone: Tone; title: string; message: string };

/** The top of a screen that says what became of a submitted form. */
export function ResultHeader({ icon, tone, title, message }: ResultHeaderProps): ReactElement {
  const { colors, isLargeText } = useTheme();
  const styles = useStyles();
  const { content, container } = TONES[tone];
  useAnnouncement(`${title}. ${message}`);

  return (
    <View style={styles.header}>
      {!isLargeText && (
        <Animated.View
          entering={ZoomIn}
          style={[styles.circle, { backgroundColor: colors[container] }]}
        >
          <Icon name={icon} size={44} color={content} />
        </Animated.View>
      )}
      <ScreenTitle title={title} isCentered />
      <AppText color="foregroundMuted" isCentered>
        {message}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ outline, isLargeText }) => ({
  header: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingTop: isLargeText ? SPACING.sm : SPACING.xxl,
    paddingBottom: SPACING.md,
  },
  circle: {
    width: 84,
    height: 84,
    marginBottom: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    ...outline,
  },
}));
