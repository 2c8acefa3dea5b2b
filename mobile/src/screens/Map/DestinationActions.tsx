import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { openMapsApp, shareText } from '../../components/deviceActions';
import { IconButton } from '../../components/IconButton';
import { formatPlaceHours } from '../../components/places/placeText';
import { createStyles, RADIUS, SPACING } from '../../theme';
import { formatCoordinates } from '../../utils/positionFormat';
import { type Destination, isPlace } from './selection';

function shareDestination(destination: Destination): void {
  const details = isPlace(destination)
    ? [destination.address, formatPlaceHours(destination, new Date())]
    : [];
  const distinctDetails = details.filter((detail) => detail !== destination.name);
  shareText(destination.name, ...distinctDetails, formatCoordinates(destination));
}

export function DestinationActions({ destination }: { destination: Destination }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.actions}>
      <Button
        icon="navigate"
        title={t('map.navigate')}
        onPress={() => openMapsApp(destination)}
        style={styles.navigateButton}
      />
      <IconButton
        icon="share-outline"
        label={t('common.share')}
        onPress={() => shareDestination(destination)}
        style={styles.shareButton}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  navigateButton: { flex: 1 },
  shareButton: {
    width: 54,
    height: 54,
    borderRadius: RADIUS.button,
    backgroundColor: colors.cardInset,
  },
}));
