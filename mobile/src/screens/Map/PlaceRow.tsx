import type { ReactElement } from 'react';

import type { PlaceRead } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { PLACE_APPEARANCES } from '../../components/places/placeAppearance';
import {
  formatPlaceHours,
  formatPlaceSummary,
  formatPlaceWaste,
} from '../../components/places/placeText';
import type { Position } from '../../utils/distance';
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
      subtitle={summary}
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
