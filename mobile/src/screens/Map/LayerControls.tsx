import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { PLACE_APPEARANCES, PLACE_TYPES } from '../../components/places/placeAppearance';
import { SPACING, useTheme } from '../../theme';
import { toggleLayer, useFilterStore } from './filterStore';
import { LayerSheet } from './LayerSheet';

/** A toggle for each layer, and the button that opens all filters. */
export function LayerControls({
  controlStyle,
}: {
  controlStyle?: StyleProp<ViewStyle>;
}): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const { layers, wasteTypes } = useFilterStore();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const wasteFilterCount = layers.includes('collection_point') ? wasteTypes.length : 0;

  const sheetButtonProps = {
    icon: 'layers',
    label:
      wasteFilterCount > 0
        ? t('map.layersWithFilters', { filterCount: wasteFilterCount })
        : t('map.layersTitle'),
    onPress: () => setIsSheetOpen(true),
    style: controlStyle,
  } as const;

  return (
    <View style={styles.controls}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {/* In large text no layer's chip fits the screen, so the sheet's button has a title. */}
        {isLargeText ? (
          <Chip
            title={t('map.layersTitle')}
            isSelected={wasteFilterCount > 0}
            {...sheetButtonProps}
          />
        ) : (
          <IconButton badgeCount={wasteFilterCount} {...sheetButtonProps} />
        )}
        {PLACE_TYPES.map((layer) => (
          <Chip
            key={layer}
            role="checkbox"
            icon={PLACE_APPEARANCES[layer].icon}
            title={t(`map.layers.${layer}`)}
            isSelected={layers.includes(layer)}
            onPress={() => toggleLayer(layer)}
            style={controlStyle}
          />
        ))}
      </ScrollView>
      <LayerSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { marginVertical: -SPACING.sm, marginHorizontal: -SPACING.lg },
  // The vertical padding keeps the chips' shadows from being clipped.
  chips: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
});
