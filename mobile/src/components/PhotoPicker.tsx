import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { getPlatformAdapters } from '../platform';
import { createStyles, RADIUS, SPACING, useTheme } from '../theme';
import { AppText } from './AppText';
import { Banner } from './Banner';
import { openAppSettings } from './deviceActions';
import { useAnnouncement } from './hooks/accessibility';
import { type PhotoSelectionProps, usePhotoSelection } from './hooks/usePhotoSelection';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type SourceTileProps = { icon: IconName; title: string; label?: string; onPress: () => void };

function SourceTile({ icon, title, label = title, onPress }: SourceTileProps): ReactElement {
  const styles = useStyles();

  return (
    <Touchable label={label} onPress={onPress} style={[styles.tile, styles.sourceTile]}>
      <Icon name={icon} size={24} color="foregroundMuted" />
      <AppText variant="control" color="foregroundMuted" isCentered>
        {title}
      </AppText>
    </Touchable>
  );
}

/** The chosen photos, followed by the camera and the gallery while there is room for more. */
export function PhotoPicker(props: PhotoSelectionProps): ReactElement {
  const { photoPaths, maxCount } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { isBusy, isCameraDenied, takePhoto, choosePhotos, removePhoto } = usePhotoSelection(props);
  useAnnouncement(isCameraDenied ? t('photos.cameraDenied') : undefined);

  return (
    <>
      <View style={styles.tiles}>
        {photoPaths.map((path, index) => (
          <View key={path} style={[styles.tile, styles.photoTile, maxCount === 1 && styles.tall]}>
            <Image
              source={getPlatformAdapters().files.getFileUri(path)}
              alt={t('photos.photo', { number: index + 1 })}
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
          <View style={[styles.tile, styles.sourceTile]}>
            <ActivityIndicator aria-label={t('photos.preparing')} color={colors.primary} />
          </View>
        )}
        {!isBusy && photoPaths.length < maxCount && (
          <>
            <SourceTile icon="camera-outline" title={t('photos.take')} onPress={takePhoto} />
            <SourceTile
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
    </>
  );
}

const useStyles = createStyles(({ colors, outline, isLargeText }) => ({
  tiles: { flexDirection: isLargeText ? 'column' : 'row', gap: SPACING.sm },
  tile: { flex: isLargeText ? undefined : 1, minHeight: 80, borderRadius: RADIUS.field },
  tall: { minHeight: 160 },
  photoTile: { overflow: 'hidden', backgroundColor: colors.cardInset, ...outline },
  sourceTile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.foregroundMuted,
    ...outline,
  },
  removeTarget: { alignSelf: 'flex-end', alignItems: 'center', justifyContent: 'center' },
  removeCircle: { padding: SPACING.xs, borderRadius: RADIUS.full, backgroundColor: colors.card },
}));
