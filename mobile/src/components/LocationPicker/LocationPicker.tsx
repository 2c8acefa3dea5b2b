import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getPlatformAdapters } from '../../platform';
import type { PositionResult } from '../../platform/location';
import { SPACING } from '../../theme';
import type { Position } from '../../utils/distance';
import { TouchableCard } from '../Card';
import { useAnnouncement } from '../hooks/accessibility';
import { useOrigin } from '../hooks/useOrigin';
import type { IconName } from '../Icon';
import { ListRow } from '../ListRow';
import { LocationFailureBanner, type LocationFailure } from '../map/LocationFailureBanner';
import { isMapAvailable } from '../map/MapCanvas';
import { MapThumbnail } from '../map/MapThumbnail';
import { OptionGrid, OptionTile } from '../OptionTile';
import { FieldLabel, FieldMessage } from '../TextField';
import { AddressField } from './AddressField';
import type { PickedLocation } from './pickedLocation';
import { PinSheet } from './PinSheet';
import { useNearestStreetText } from './useNearestStreetText';

type LocationPickerProps = {
  value: PickedLocation | null;
  onChange: (location: PickedLocation) => void;
  pinIcon?: IconName;
  error?: string;
};

/** What the user last asked for. Only `locating` lets an arriving position replace the value. */
type Step = 'idle' | 'choosing' | 'locating' | 'pinning' | 'typing' | LocationFailure;

type PositionCardProps = {
  position: Position;
  sourceText: string;
  pinIcon: IconName;
  onPress: () => void;
};

function PositionCard({ position, sourceText, pinIcon, onPress }: PositionCardProps): ReactElement {
  const { t } = useTranslation();
  const streetText = useNearestStreetText(position);
  useAnnouncement(streetText);

  return (
    <TouchableCard label={t('locationPicker.change', { location: streetText })} onPress={onPress}>
      <MapThumbnail position={position} icon={pinIcon} />
      <View aria-hidden>
        <ListRow title={streetText} subtitle={sourceText} actionTitle={t('common.change')} />
      </View>
    </TouchableCard>
  );
}

/** Sets a location by GPS, a map pin or a typed address. Each works without the other two. */
export function LocationPicker(props: LocationPickerProps): ReactElement {
  const { value, onChange, pinIcon = 'location', error } = props;
  const { t } = useTranslation();

  const origin = useOrigin();
  const [step, setStep] = useState<Step>('idle');

  function pickPosition(source: 'gps' | 'pin', position: Position): void {
    setStep('idle');
    onChange({ source, position, address: null });
  }

  function pickAddress(address: string): void {
    setStep('typing');
    onChange({ source: 'address', position: null, address });
  }

  const applyPositionResult = useEffectEvent((result: PositionResult) => {
    if (result.status === 'found') pickPosition('gps', result.coordinates);
    else setStep(result.status);
  });

  useEffect(() => {
    if (step !== 'locating') return;
    let isCurrent = true;
    void getPlatformAdapters()
      .location.getPosition({ requestPermission: true })
      .then((result) => isCurrent && applyPositionResult(result));
    return () => {
      isCurrent = false;
    };
  }, [step]);

  const isTyped = value?.source === 'address';

  return (
    <View style={styles.picker}>
      {!value?.position && <FieldLabel title={t('locationPicker.label')} />}
      {value?.position && (
        <PositionCard
          position={value.position}
          sourceText={t(
            value.source === 'gps' ? 'locationPicker.fromGps' : 'locationPicker.fromPin',
          )}
          pinIcon={pinIcon}
          onPress={() => setStep(step === 'idle' ? 'choosing' : 'idle')}
        />
      )}
      {(!value?.position || step !== 'idle') && (
        <OptionGrid>
          <OptionTile
            icon="locate"
            title={t('locationPicker.useGps')}
            isBusy={step === 'locating'}
            onPress={() => setStep('locating')}
          />
          {isMapAvailable() && (
            <OptionTile
              icon="map-outline"
              title={t('locationPicker.usePin')}
              onPress={() => setStep('pinning')}
            />
          )}
          {!isTyped && (
            <OptionTile
              icon="create-outline"
              title={t('locationPicker.useAddress')}
              onPress={() => pickAddress('')}
            />
          )}
        </OptionGrid>
      )}
      {(step === 'denied' || step === 'unavailable') && (
        <LocationFailureBanner failure={step} message={t('locationPicker.alternative')} />
      )}
      {isTyped ? (
        <AddressField
          address={value.address ?? ''}
          onChange={pickAddress}
          autoFocus={step === 'typing'}
          error={error}
        />
      ) : (
        <FieldMessage error={error} />
      )}
      {step === 'pinning' && (
        <PinSheet
          initialPosition={value?.position ?? origin.position}
          pinIcon={pinIcon}
          onConfirm={(position) => pickPosition('pin', position)}
          onClose={() => setStep('choosing')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ picker: { gap: SPACING.sm } });
