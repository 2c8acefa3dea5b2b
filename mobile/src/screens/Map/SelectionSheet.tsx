import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import type { PlaceRead } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { TextButton } from '../../components/Button';
import { useAnnouncement } from '../../components/hooks/accessibility';
import { useNow } from '../../components/hooks/useNow';
import { SPACING, useTheme } from '../../theme';
import type { Position } from '../../utils/distance';
import { DestinationActions } from './DestinationActions';
import { DestinationHeader } from './DestinationHeader';
import { MapSheet } from './MapSheet';
import { PlaceDetails } from './PlaceDetails';
import { PlaceRow } from './PlaceRow';
import { type Destination, isPlace, type Selection } from './selection';

const PAGE_SIZE = 20;

type SharedProps = { origin: Position; onSelect: (selection: Selection | null) => void };

function PlaceChoices(props: SharedProps & { places: PlaceRead[] }): ReactElement {
  const { places, origin, onSelect } = props;
  const { t } = useTranslation();
  const now = useNow();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);

  return (
    <View style={styles.choices}>
      {places.slice(0, rowCount).map((place) => (
        <PlaceRow
          key={place.id}
          place={place}
          origin={origin}
          now={now}
          onPress={() => onSelect({ placeIds: [place.id] })}
        />
      ))}
      {rowCount < places.length && (
        <TextButton title={t('map.showMore')} onPress={() => setRowCount(rowCount + PAGE_SIZE)} />
      )}
    </View>
  );
}

type SelectionSheetProps = SharedProps & {
  destinations: Destination[];
  topPosition: SharedValue<number>;
};

export function SelectionSheet(props: SelectionSheetProps): ReactElement {
  const { destinations, origin, topPosition, onSelect } = props;
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const destination = destinations.length === 1 ? destinations[0] : undefined;
  const title = destination?.name ?? t('map.placeCount', { count: destinations.length });
  const sheetProps = { topPosition, onClose: () => onSelect(null) };
  useAnnouncement(title);

  if (!destination) {
    const header = (
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
    );
    return (
      <MapSheet header={header} {...sheetProps}>
        <PlaceChoices places={destinations.filter(isPlace)} origin={origin} onSelect={onSelect} />
      </MapSheet>
    );
  }

  return (
    <MapSheet
      header={<DestinationHeader destination={destination} origin={origin} />}
      {...sheetProps}
    >
      {/* In large text, the details would push the main action out of view. */}
      {isLargeText && <DestinationActions destination={destination} />}
      {isPlace(destination) && <PlaceDetails place={destination} />}
      {!isLargeText && <DestinationActions destination={destination} />}
    </MapSheet>
  );
}

const styles = StyleSheet.create({
  choices: { marginHorizontal: -SPACING.lg, marginVertical: -SPACING.sm },
});
