import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ReportCategory } from '../../api/generated';
import { CoverImage } from '../../components/CoverImage';
import { Sheet } from '../../components/Sheet';
import { Touchable } from '../../components/Touchable';
import { SPACING } from '../../theme';
import { CATEGORY_ICONS } from './appearance';

type ReportPhotosProps = {
  category: ReportCategory;
  photoUrls?: string[];
  thumbnailUrls?: string[];
};

/** The photos side by side, each opening at full size; the category's artwork without any. */
export function ReportPhotos(props: ReportPhotosProps): ReactElement {
  const { category, photoUrls = [], thumbnailUrls = [] } = props;
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState(0);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const artwork = { icon: CATEGORY_ICONS[category], palette: 'blue' } as const;
  const openTitle = t('photos.photo', { number: openIndex + 1 });

  if (photoUrls.length === 0) return <CoverImage artwork={artwork} style={styles.artwork} />;
  return (
    <View style={styles.photos}>
      {photoUrls.map((url, index) => (
        <Touchable
          key={url}
          label={t('reports.detail.openPhoto', { number: index + 1 })}
          onPress={() => {
            setOpenIndex(index);
            setIsSheetOpen(true);
          }}
          style={styles.fill}
        >
          <CoverImage
            artwork={artwork}
            // A thumbnail is too small to span the card.
            imageUrl={photoUrls.length === 1 ? url : thumbnailUrls[index]}
            style={styles.fill}
          />
        </Touchable>
      ))}
      <Sheet
        title={openTitle}
        isOpen={isSheetOpen}
        isScrollable={false}
        onClose={() => setIsSheetOpen(false)}
      >
        <Image
          source={photoUrls[openIndex]}
          accessible
          accessibilityLabel={openTitle}
          contentFit="contain"
          style={[styles.fill, styles.fullPhoto]}
        />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: { height: 112 },
  photos: { height: 168, flexDirection: 'row', gap: 2 },
  fill: { flex: 1 },
  fullPhoto: { marginBottom: SPACING.lg },
});
