import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Icon, type IconName } from './Icon';

const ART_PALETTES = {
  green: { sky: '#1F5B41', hills: ['#2F7A58', '#47946E'], sun: '#E5EDA0' },
  purple: { sky: '#4A3B78', hills: ['#65509A', '#7B5FB0'], sun: '#E9B872' },
  blue: { sky: '#1F5678', hills: ['#2F7296', '#3B87A8'], sun: '#F2D478' },
  rust: { sky: '#9A4A2E', hills: ['#B4603C', '#C87A4E'], sun: '#F7DDA0' },
};

export type Artwork = { icon: IconName; palette: keyof typeof ART_PALETTES };

type CoverImageProps = {
  /** Drawn while the image loads, when it fails, and when there is none. */
  artwork: Artwork;
  imageUrl?: string | null;
  /** Without it, screen readers skip the picture. */
  description?: string | null;
  iconSize?: number;
  /** Gives the size and corner radius. */
  style: StyleProp<ViewStyle>;
};

export function CoverImage({
  artwork,
  imageUrl,
  description,
  iconSize = 44,
  style,
}: CoverImageProps): ReactElement {
  const { sky, hills, sun } = ART_PALETTES[artwork.palette];
  const [failedUrl, setFailedUrl] = useState<string>();
  const hasImage = Boolean(imageUrl) && imageUrl !== failedUrl;
  const accessibilityProps =
    hasImage && description
      ? ({ accessible: true, role: 'img', 'aria-label': description } as const)
      : { 'aria-hidden': true };

  return (
    <View {...accessibilityProps} style={[styles.cover, { backgroundColor: sky }, style]}>
      <View style={[styles.sun, { width: iconSize * 0.7, backgroundColor: sun }]} />
      <Svg
        style={StyleSheet.absoluteFill}
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
      >
        <Path d="M0 68C15 54 30 54 48 66S82 80 100 58V100H0Z" fill={hills[0]} />
        <Path d="M0 90C20 76 40 76 60 88S88 96 100 86V100H0Z" fill={hills[1]} />
      </Svg>
      <View>
        <Icon name={artwork.icon} size={iconSize} fixedColor="#FFFFFF" />
      </View>
      {hasImage && imageUrl && (
        <Image
          source={imageUrl}
          recyclingKey={imageUrl}
          alt=""
          transition={150}
          onError={() => setFailedUrl(imageUrl)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
  sun: { position: 'absolute', top: '22%', left: '68%', aspectRatio: 1, borderRadius: 999 },
});
