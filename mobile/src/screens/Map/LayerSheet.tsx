import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/Card';
import { Chip } from '../../components/Chip';
import {
  PLACE_APPEARANCES,
  PLACE_TYPES,
  WASTE_APPEARANCES,
  WASTE_TYPES,
} from '../../components/places/placeAppearance';
import { SwitchRow } from '../../components/SelectionRows';
import { Sheet } from '../../components/Sheet';
import { SPACING } from '../../theme';
import { setLayers, toggleLayer, toggleWasteType, useFilterStore } from './filterStore';

function WasteTypeFilter(): ReactElement {
  const { t } = useTranslation();
  const { wasteTypes } = useFilterStore();

  return (
    <>
      <AppText role="heading" variant="rowTitle">
        {t('map.wasteFilter')}
      </AppText>
      <View style={styles.chips}>
        {WASTE_TYPES.map((wasteType) => (
          <Chip
            key={wasteType}
            role="checkbox"
            icon={wasteTypes.includes(wasteType) ? 'checkmark' : WASTE_APPEARANCES[wasteType].icon}
            title={t(`map.wasteTypes.${wasteType}`)}
            isSelected={wasteTypes.includes(wasteType)}
            onPress={() => toggleWasteType(wasteType)}
          />
        ))}
      </View>
    </>
  );
}

export function LayerSheet(sheetProps: { isOpen: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { layers } = useFilterStore();
  const areAllShown = layers.length === PLACE_TYPES.length;

  return (
    <Sheet
      title={t('map.layersTitle')}
      footer={
        <Button
          variant="secondary"
          title={t(areAllShown ? 'map.hideAll' : 'map.showAll')}
          onPress={() => setLayers(areAllShown ? [] : PLACE_TYPES)}
        />
      }
      {...sheetProps}
    >
      <ListGroup>
        {PLACE_TYPES.map((layer) => (
          <SwitchRow
            key={layer}
            title={t(`map.layers.${layer}`)}
            isOn={layers.includes(layer)}
            onChange={() => toggleLayer(layer)}
            {...PLACE_APPEARANCES[layer]}
          />
        ))}
      </ListGroup>
      {layers.includes('collection_point') && <WasteTypeFilter />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
