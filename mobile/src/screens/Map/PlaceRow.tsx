import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { PlaceRead } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { PLACE_APPEARANCES } from '../../components/places/placeAppearance';
import {
  formatPlaceHours,
  formatPlaceKind,
  formatPlaceSummary,
  formatPlaceWaste,
} from '../../components/places/placeText';
import { getDistanceMeters, type Position } from '../../utils/distance';
import { formatDistance } from '../../utils/positionFormat';
import { joinSpokenParts } from '../../utils/text';

type PlaceRowProps = { place: PlaceRead; origin: Position; now: Date; onPress: () => void };

export function PlaceRow({ place, origin, now, onPress }: PlaceRowProps): ReactElement {
  const summary = formatPlaceSummary(place, origin);
  const hours = formatPlaceHours(place, now);
  const waste = formatPlaceWaste(place);
  const details = place.type === 'collection_point' ? waste || hours : hours;

  return (
    <ListRow
      testID="place-row"
      title={place.name}
      subtitle={formatPlaceKind(place)}
      trailing={
        <AppText variant="control" color="foregroundMuted" style={styles.distance}>
          {formatDistance(getDistanceMeters(origin, place))}
        </AppText>
      }
      label={joinSpokenParts(place.name, hours, summary, waste)}
      onPress={onPress}
      {...PLACE_APPEARANCES[place.type]}
    >
      {details ? (
        <AppText variant="secondary" color="foregroundMuted" numberOfLines={2}>
          {details}
        </AppText>
      ) : null}
    </ListRow>
  );
}

const styles = StyleSheet.create({ distance: { flexShrink: 0 } });
