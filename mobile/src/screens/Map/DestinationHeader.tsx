import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { formatPlaceSummary } from '../../components/places/placeText';
import { IconTile } from '../../components/Tiles';
import { SPACING, useTheme } from '../../theme';
import { getDistanceMeters, type Position } from '../../utils/distance';
import { formatDistance } from '../../utils/positionFormat';
import { joinDetails } from '../../utils/text';
import { type Destination, getAppearance, isPlace } from './selection';

type DestinationHeaderProps = { destination: Destination; origin: Position };

export function DestinationHeader({ destination, origin }: DestinationHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const summary = isPlace(destination)
    ? formatPlaceSummary(destination, origin)
    : joinDetails(t('map.venue'), formatDistance(getDistanceMeters(origin, destination)));

  return (
    <View style={styles.header}>
      {!isLargeText && <IconTile {...getAppearance(destination)} />}
      <View style={styles.texts}>
        <AppText role="heading" variant="heading">
          {destination.name}
        </AppText>
        <AppText variant="secondary" color="foregroundMuted">
          {summary}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
