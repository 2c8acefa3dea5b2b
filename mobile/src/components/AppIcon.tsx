import { Image } from 'expo-image';
import type { ReactElement } from 'react';

import iconAsset from '../../assets/icon.png';

export function AppIcon({ size }: { size: number }): ReactElement {
  const style = { width: size, height: size, borderRadius: size / 4 };
  return <Image aria-hidden alt="" source={iconAsset} style={style} />;
}
