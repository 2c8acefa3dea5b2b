import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { EventRead } from '../api/generated';
import { AppText } from './AppText';
import { Badge } from './Badge';
import { CoverImage } from './CoverImage';
import { EVENT_APPEARANCE } from './eventAppearance';
import { ListRow } from './ListRow';
import { DateTile } from './Tiles';
import { Touchable } from './Touchable';
import { SPACING } from '../theme';
import {
  formatEventHours,
  formatEventPeriod,
  formatEventStart,
  getEventDays,
} from '../utils/eventTime';
import { joinDetails, joinLines, joinSpokenParts } from '../utils/text';

type EventRowProps = { event: EventRead; now: Date; isFeatured?: boolean };

export function EventBadge({ event }: { event: EventRead }): ReactElement {
  const { t } = useTranslation();
  const { icon, tone } = EVENT_APPEARANCE[event.category];
  return event.isCancelled ? (
    <Badge title={t('events.cancelled')} icon="close-circle" tone="error" />
  ) : (
    <Badge title={t(`events.categories.${event.category}`)} icon={icon} tone={tone} />
  );
}

export const EventRow = memo(function EventRow({
  event,
  now,
  isFeatured,
}: EventRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const category = t(`events.categories.${event.category}`);
  const label = joinSpokenParts(
    event.title,
    event.isCancelled && t('events.cancelled'),
    formatEventPeriod(event, now, 'long'),
    event.venueName,
    category,
  );
  const { firstDay, lastDay } = getEventDays(event);
  const openEvent = (): void => navigation.navigate('EventDetail', { id: event.id });

  if (isFeatured) {
    return (
      <Touchable label={label} onPress={openEvent}>
        <CoverImage
          artwork={EVENT_APPEARANCE[event.category].artwork}
          imageUrl={event.imageUrl}
          style={styles.cover}
        />
        <View style={styles.badge}>
          <EventBadge event={event} />
        </View>
        <View style={styles.texts}>
          <AppText variant="rowTitle">{event.title}</AppText>
          <AppText variant="secondary" color="foregroundMuted">
            {joinDetails(formatEventStart(event, now), event.venueName)}
          </AppText>
        </View>
      </Touchable>
    );
  }

  return (
    <ListRow
      title={event.title}
      subtitle={joinLines(joinDetails(formatEventHours(event), category), event.venueName)}
      label={label}
      leading={
        <DateTile day={firstDay} caption={firstDay === lastDay ? 'weekdayShort' : 'monthShort'} />
      }
      onPress={openEvent}
    >
      {event.isCancelled && <EventBadge event={event} />}
    </ListRow>
  );
});

const styles = StyleSheet.create({
  cover: { height: 150 },
  texts: { gap: 2, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md + 2 },
  badge: { position: 'absolute', top: SPACING.md, left: SPACING.md, right: SPACING.md },
});
