import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CleaningSlotRead } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ReminderButton } from '../../components/ReminderButton';
import { RowWithAction } from '../../components/RowWithAction';
import { DateTile } from '../../components/Tiles';
import { useReminderStore } from '../../storage/reminderStore';
import { useSettingsStore } from '../../storage/settingsStore';
import { createCleaningTarget } from '../../sync/reminders';
import { isCleaningReminderOn } from '../../sync/reminders/reminderSources';
import { SPACING } from '../../theme';
import { formatCleaningWindow } from '../../utils/cleaning';
import { capitalizeText, formatDay, formatRelativeDay } from '../../utils/dateFormat';
import { countDaysBetween, getDistrictDay } from '../../utils/districtTime';
import { joinSpokenParts } from '../../utils/text';

type SlotReminderButtonProps = { slot: CleaningSlotRead; variant: 'primary' | 'inline' };

function SlotReminderButton({ slot, variant }: SlotReminderButtonProps): ReactElement {
  const savedStreet = useSettingsStore((settings) => settings.savedStreet);
  const isOn = useReminderStore((state) => isCleaningReminderOn(slot, state, savedStreet));
  return (
    <ReminderButton target={createCleaningTarget(slot)} variant={variant} isOnByDefault={isOn} />
  );
}

type NextCleaningCardProps = { slot: CleaningSlotRead; now: Date };

export function NextCleaningCard({ slot, now }: NextCleaningCardProps): ReactElement {
  const { t } = useTranslation();

  const dayCount = countDaysBetween(getDistrictDay(now), slot.date);
  const headline =
    dayCount > 1 ? t('cleaning.inDays', { count: dayCount }) : formatRelativeDay(slot.date, now);
  const schedule = `${capitalizeText(formatDay(slot.date, 'long'))}, ${formatCleaningWindow(slot)}`;
  const section = slot.streetSection && t('cleaning.section', { section: slot.streetSection });

  return (
    <Card>
      <View
        accessible
        aria-label={joinSpokenParts(t('cleaning.next'), headline, schedule, section)}
        style={styles.summary}
      >
        <AppText variant="secondary" color="foregroundMuted">
          {t('cleaning.next')}
        </AppText>
        <AppText variant="title">{headline}</AppText>
        <AppText>{schedule}</AppText>
        {section ? (
          <AppText variant="secondary" color="foregroundMuted">
            {section}
          </AppText>
        ) : null}
      </View>
      <SlotReminderButton slot={slot} variant="primary" />
    </Card>
  );
}

export function LaterCleaningRow({ slot }: { slot: CleaningSlotRead }): ReactElement {
  const details = [formatCleaningWindow(slot), slot.streetSection].filter(Boolean);

  return (
    <RowWithAction
      leading={<DateTile day={slot.date} caption="monthShort" />}
      title={capitalizeText(formatDay(slot.date, 'weekday'))}
      subtitle={details.join('\n')}
      label={joinSpokenParts(formatDay(slot.date, 'long'), ...details)}
      action={<SlotReminderButton slot={slot} variant="inline" />}
    />
  );
}

const styles = StyleSheet.create({ summary: { gap: SPACING.xs, marginBottom: SPACING.sm } });
