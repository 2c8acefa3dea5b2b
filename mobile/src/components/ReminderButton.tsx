import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ReminderTarget } from '../sync/reminders';
import { SPACING } from '../theme';
import { joinSpokenParts } from '../utils/text';
import { ActionText } from './ActionText';
import { AppText } from './AppText';
import { Badge } from './Badge';
import { Button, TextButton } from './Button';
import { confirmReminderPermission, useReminder } from './hooks/useReminder';
import { Touchable } from './Touchable';

type ReminderButtonProps = {
  target: ReminderTarget;
  /** `primary` is a full-width button with its explanation; `inline` stands beside a row. */
  variant: 'primary' | 'inline';
  isOnByDefault?: boolean;
};

export function ReminderButton({
  target,
  variant,
  isOnByDefault = false,
}: ReminderButtonProps): ReactElement {
  const { t } = useTranslation();
  const { status, description, toggleReminder } = useReminder(target, isOnByDefault);
  const title = t(`reminders.${status}`);
  const label = joinSpokenParts(title, target.title, target.body);
  const isAvailable = status !== 'sent' && status !== 'tooLate';

  if (variant === 'primary') {
    return (
      <View style={styles.primary}>
        {isAvailable && (
          <Button
            title={status === 'off' ? title : t('reminders.turnOff')}
            icon={status === 'off' ? 'notifications' : 'notifications-off'}
            variant={status === 'off' ? 'primary' : 'secondary'}
            onPress={toggleReminder}
          />
        )}
        <AppText
          variant="secondary"
          color={status === 'blocked' ? 'statusWarning' : 'foregroundMuted'}
          isCentered={isAvailable}
        >
          {description}
        </AppText>
        {status === 'blocked' && (
          <TextButton
            title={t('reminders.allow')}
            onPress={() => void confirmReminderPermission()}
          />
        )}
      </View>
    );
  }

  if (!isAvailable) {
    return (
      <AppText aria-label={description} variant="secondary" color="foregroundMuted">
        {title}
      </AppText>
    );
  }
  return (
    <Touchable
      label={label}
      accessibilityHint={status === 'off' ? description : t('reminders.turnOff')}
      onPress={toggleReminder}
      style={styles.inline}
    >
      {status === 'off' ? (
        <ActionText title={title} />
      ) : (
        <Badge
          title={title}
          icon={status === 'on' ? 'notifications' : 'notifications-off'}
          tone={status === 'on' ? 'primary' : 'warning'}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  primary: { gap: SPACING.sm },
  inline: { justifyContent: 'center', maxWidth: '100%' },
});
