import { type ReactElement, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { PlaceRead } from '../../api/generated';
import type { PlacesQuery } from '../../api/placeQueries';
import { Chip } from '../../components/Chip';
import type { Origin } from '../../components/hooks/useOrigin';
import { IconButton } from '../../components/IconButton';
import { LocationFailureBanner } from '../../components/map/LocationFailureBanner';
import { FLOATING_SHADOW } from '../../components/map/MapPins';
import { HiddenScreenTitle } from '../../components/ScreenTitle';
import { useDistrictStore } from '../../storage/districtStore';
import { createStyles, MIN_TARGET_SIZE, RADIUS, SPACING, useTheme } from '../../theme';
import { DISTRICT_ZOOM, STREET_ZOOM } from '../../utils/mapRegion';
import { ClusteredMap } from './ClusteredMap';
import { LayerControls } from './LayerControls';
import { MapStatus } from './MapStatus';
import type { Destination, Selection } from './selection';
import { SelectionSheet } from './SelectionSheet';
import type { MapCamera } from './useMapCamera';
import { useUserLocator } from './useUserLocator';

type MapModeProps = {
  placesQuery: PlacesQuery;
  filteredPlaces: PlaceRead[];
  destinations: Destination[];
  origin: Origin;
  camera: MapCamera;
  onSelect: (selection: Selection | null) => void;
  onShowList: () => void;
};

export function MapMode(props: MapModeProps): ReactElement {
  const { placesQuery, filteredPlaces, destinations, origin, camera, onSelect, onShowList } = props;
  const { t } = useTranslation();
  const { colors, isLargeText } = useTheme();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const district = useDistrictStore();
  const locator = useUserLocator((position) => camera.centerOn(position, STREET_ZOOM));
  // A toggled chip responds first; clustering thousands of places again takes several frames.
  const mappedPlaces = useDeferredValue(filteredPlaces);
  const isSheetOpen = destinations.length > 0;
  const [mapHeight, setMapHeight] = useState(0);
  const sheetTop = useSharedValue(Number.MAX_SAFE_INTEGER);
  const aboveSheetStyle = useAnimatedStyle(
    () => ({
      transform: [{ translateY: isSheetOpen ? Math.min(0, sheetTop.get() - mapHeight) : 0 }],
    }),
    [isSheetOpen, sheetTop, mapHeight],
  );

  return (
    <View
      style={styles.screen}
      onLayout={({ nativeEvent }) => setMapHeight(nativeEvent.layout.height)}
    >
      <ClusteredMap
        places={mappedPlaces}
        camera={camera}
        selectedDestination={destinations.length === 1 ? destinations[0] : undefined}
        userPosition={origin.source === 'user' ? origin.position : undefined}
        onSelect={onSelect}
      />
      <View style={[styles.header, { top: top + SPACING.md }]}>
        <HiddenScreenTitle title={t('map.map')} />
        <LayerControls controlStyle={styles.floating} />
        {!isSheetOpen && <MapStatus query={placesQuery} visibleCount={filteredPlaces.length} />}
        {locator.failure && (
          <LocationFailureBanner
            failure={locator.failure}
            message={t('map.worksWithoutLocation')}
          />
        )}
      </View>
      {/* In large text, the controls would cover what the sheet leaves of the map. */}
      {!(isSheetOpen && isLargeText) && (
        <Animated.View style={[styles.controls, aboveSheetStyle]}>
          <Chip icon="list" title={t('map.list')} onPress={onShowList} style={styles.floating} />
          <IconButton
            icon="business-outline"
            label={t('map.backToDistrict', { name: district.name })}
            onPress={() => camera.centerOn(district, DISTRICT_ZOOM)}
            style={styles.floating}
          />
          {locator.isLocating ? (
            <View style={[styles.spinner, styles.floating]}>
              <ActivityIndicator
                accessible
                accessibilityLabel={t('map.locating')}
                color={colors.primary}
              />
            </View>
          ) : (
            <IconButton
              icon="locate"
              label={t('map.myLocation')}
              onPress={locator.locateUser}
              style={styles.floating}
            />
          )}
        </Animated.View>
      )}
      {isSheetOpen && (
        <SelectionSheet
          destinations={destinations}
          origin={origin.position}
          topPosition={sheetTop}
          onSelect={onSelect}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, isDark, outline }) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  header: { position: 'absolute', left: SPACING.lg, right: SPACING.lg, gap: SPACING.md },
  floating: {
    boxShadow: FLOATING_SHADOW,
    // A shadow does not show on a dark map.
    ...(isDark && { borderWidth: 1, borderColor: colors.divider }),
    ...outline,
  },
  controls: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  spinner: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.card,
  },
}));
