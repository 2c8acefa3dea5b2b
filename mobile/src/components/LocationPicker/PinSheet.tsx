import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { createStyles, RADIUS } from '../../theme';
import type { Position } from '../../utils/distance';
import { createRegion, getRegionZoom, STREET_ZOOM } from '../../utils/mapRegion';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { useAnnouncement } from '../hooks/accessibility';
import type { IconName } from '../Icon';
import { MapCanvas } from '../map/MapCanvas';
import { IconPin } from '../map/MapPins';
import { Sheet } from '../Sheet';
import { useNearestStreetText } from './useNearestStreetText';

type PinSheetProps = {
  initialPosition: Position;
  pinIcon: IconName;
  onConfirm: (position: Position) => void;
  onClose: () => void;
};

/** The pin stays in the middle, and the user drags or taps the map under it. */
export function PinSheet(props: PinSheetProps): ReactElement {
  const { initialPosition, pinIcon, onConfirm, onClose } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const [targetRegion, setTargetRegion] = useState(() =>
    createRegion(initialPosition, STREET_ZOOM, width),
  );
  const [visibleRegion, setVisibleRegion] = useState(targetRegion);
  const streetText = useNearestStreetText(visibleRegion);
  useAnnouncement(streetText);

  function movePin(position: Position): void {
    const region = createRegion(position, getRegionZoom(visibleRegion, width), width);
    setTargetRegion(region);
    setVisibleRegion(region);
  }

  return (
    <Sheet
      isOpen
      isScrollable={false}
      title={t('locationPicker.pinTitle')}
      onClose={onClose}
      footer={
        <>
          <AppText variant="rowTitle" isCentered>
            {streetText}
          </AppText>
          <Button
            title={t('locationPicker.confirm')}
            onPress={() => onConfirm({ lat: visibleRegion.lat, lng: visibleRegion.lng })}
          />
        </>
      }
    >
      <View style={styles.map}>
        <MapCanvas
          isInteractive
          targetRegion={targetRegion}
          markers={[]}
          onRegionChange={setVisibleRegion}
          onPress={movePin}
        />
        <View style={styles.pin}>
          <IconPin icon={pinIcon} isSelected />
        </View>
      </View>
    </Sheet>
  );
}

const useStyles = createStyles(({ outline }) => ({
  map: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    ...outline,
  },
  pin: { pointerEvents: 'none' },
}));
