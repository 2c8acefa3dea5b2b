import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { getPlatformAdapters } from '../platform';
import { createStyles, RADIUS, SPACING, useTheme } from '../theme';
import { Banner } from './Banner';
import { openAppSettings } from './deviceActions';
import { useAnnouncement } from './hooks/accessibility';
import { type PhotoSelectionProps, usePhotoSelection } from './hooks/usePhotoSelection';
import { Icon } from './Icon';
import { OptionTile } from './OptionTile';
import { FieldLabel } from './TextField';
import { Touchable } from './Touchable';

/** The chosen photos, followed by the camera and the gallery while there is room for more. */
export function PhotoPicker(props: PhotoSelectionProps): ReactElement {
  const { photoPaths, maxCount } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { isBusy, isCameraDenied, takePhoto, choosePhotos, removePhoto } = usePhotoSelection(props);
  useAnnouncement(isCameraDenied ? t('photos.cameraDenied') : undefined);

  return (
    <View style={styles.picker}>
      <FieldLabel title={t('photos.label', { count: maxCount })} />
      <View style={styles.tiles}>
        {photoPaths.map((path, index) => (
          <View key={path} style={[styles.tile, styles.photoTile, maxCount === 1 && styles.tall]}>
            <Image
              source={getPlatformAdapters().files.getFileUri(path)}
              accessible
              accessibilityLabel={t('photos.photo', { number: index + 1 })}
              style={StyleSheet.absoluteFill}
            />
            <Touchable
              label={t('photos.remove', { number: index + 1 })}
              disabled={isBusy}
              onPress={() => removePhoto(path)}
              style={styles.removeTarget}
            >
              <View style={styles.removeCircle}>
                <Icon name="close" size={18} />
              </View>
            </Touchable>
          </View>
        ))}
        {isBusy && (
          <View style={[styles.tile, styles.photoTile, styles.busyTile]}>
            <ActivityIndicator
              accessible
              accessibilityLabel={t('photos.preparing')}
              color={colors.primary}
            />
          </View>
        )}
        {!isBusy && photoPaths.length < maxCount && (
          <>
            <OptionTile
              variant="placeholder"
              icon="camera-outline"
              title={t('photos.take')}
              onPress={takePhoto}
            />
            <OptionTile
              variant="placeholder"
              icon="images-outline"
              title={t('photos.gallery')}
              label={t('photos.choose')}
              onPress={choosePhotos}
            />
          </>
        )}
      </View>
      {isCameraDenied && (
        <Banner
          icon="camera"
          message={t('photos.cameraDenied')}
          actionTitle={t('common.openSettings')}
          onPress={openAppSettings}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, outline, isLargeText }) => ({
  picker: { gap: SPACING.sm },
  tiles: { flexDirection: 'row', gap: SPACING.sm, flexWrap: isLargeText ? 'wrap' : 'nowrap' },
  tile: {
    flexGrow: 1,
    flexBasis: isLargeText ? '100%' : '30%',
    flexShrink: 1,
    minHeight: 80,
    borderRadius: RADIUS.field,
  },
  tall: { minHeight: 160 },
  photoTile: { overflow: 'hidden', backgroundColor: colors.cardInset, ...outline },
  busyTile: { justifyContent: 'center' },
  removeTarget: { alignSelf: 'flex-end', alignItems: 'center', justifyContent: 'center' },
  removeCircle: { padding: SPACING.xs, borderRadius: RADIUS.full, backgroundColor: colors.card },
}));
