import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, RADIUS, SPACING, type Tone, TONES, useTheme } from '../theme';
import { joinSpokenParts } from '../utils/text';
import { ActionText } from './ActionText';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

// Beside a longer action or message, the text would be squeezed, so the action stands under it.
const MAX_INLINE_LENGTHS = { action: 9, message: 50 };

type BannerProps = {
  icon: IconName;
  title?: string;
  message?: string;
  tone?: Tone;
  /** Makes the whole banner a control. */
  onPress?: () => void;
  /** Says what `onPress` does; a chevron stands there without it. */
  actionTitle?: string;
};

export function Banner({
  icon,
  title,
  message,
  tone = 'warning',
  onPress,
  actionTitle,
}: BannerProps): ReactElement {
  const { colors, isLargeText } = useTheme();
  const styles = useStyles();
  const { content: color, container } = TONES[tone];
  const style = [styles.banner, { backgroundColor: colors[container] }];
  const label = joinSpokenParts(title, message, actionTitle);

  const isActionInline =
    !isLargeText &&
    (actionTitle === undefined ||
      (actionTitle.length <= MAX_INLINE_LENGTHS.action &&
        (message ?? '').length <= MAX_INLINE_LENGTHS.message));
  const action = actionTitle && <ActionText title={actionTitle} color={color} />;

  const content = (
    <>
      {!isLargeText && <Icon name={icon} size={22} color={color} />}
      <View style={styles.texts}>
        {title ? (
          <AppText variant="rowTitle" color={color}>
            {title}
          </AppText>
        ) : null}
        {message ? (
          <AppText variant="secondary" color={color}>
            {message}
          </AppText>
        ) : null}
        {action && !isActionInline ? <View style={styles.stackedAction}>{action}</View> : null}
      </View>
      {isActionInline &&
        onPress &&
        (action || <Icon name="chevron-forward" size={18} color={color} />)}
    </>
  );

  return onPress ? (
    <Touchable label={label} onPress={() => onPress()} style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={label} style={style}>
      {content}
    </View>
  );
}

const useStyles = createStyles(({ outline }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md - 1,
    borderRadius: RADIUS.button,
    ...outline,
  },
  texts: { flex: 1 },
  stackedAction: { marginTop: SPACING.xs },
}));
