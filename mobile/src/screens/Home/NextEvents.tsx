import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import type { EventSummary } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { TouchableCard } from '../../components/Card';
import { CoverImage } from '../../components/CoverImage';
import { EVENT_APPEARANCE } from '../../components/eventAppearance';
import { createStyles, SPACING, useTheme } from '../../theme';
import { formatEventPeriod, formatEventStart } from '../../utils/eventTime';
import { joinDetails, joinSpokenParts } from '../../utils/text';

const CARD_WIDTH = 228;

export function NextEvents({ events, now }: { events: EventSummary[]; now: Date }): ReactElement {
  const { isLargeText } = useTheme();
  const navigation = useNavigation();
  const styles = useStyles();

  const cards = events.map((event) => (
    <TouchableCard
      key={event.id}
      label={joinSpokenParts(event.title, formatEventPeriod(event, now, 'long'), event.venueName)}
      onPress={() => navigation.navigate('EventDetail', { id: event.id })}
      style={!isLargeText && styles.narrowCard}
    >
      <CoverImage
        artwork={EVENT_APPEARANCE[event.category].artwork}
        imageUrl={event.thumbnailUrl}
        iconSize={34}
        style={styles.cover}
      />
      <View style={styles.texts}>
        <AppText variant="rowTitle">{event.title}</AppText>
        <AppText variant="secondary" color="foregroundMuted">
          {joinDetails(formatEventStart(event, now), event.venueName)}
        </AppText>
      </View>
    </TouchableCard>
  ));

  return isLargeText ? (
    <>{cards}</>
  ) : (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={CARD_WIDTH + SPACING.md}
      decelerationRate="fast"
      style={styles.carousel}
      contentContainerStyle={styles.carouselContent}
    >
      {cards}
    </ScrollView>
  );
}

const useStyles = createStyles(() => ({
  carousel: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  carouselContent: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  narrowCard: { width: CARD_WIDTH },
  cover: { height: 96 },
  texts: { gap: 2, paddingHorizontal: SPACING.md + 2, paddingVertical: SPACING.md },
}));
