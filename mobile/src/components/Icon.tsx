import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';

import { type ColorName, useTheme } from '../theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

type IconProps = {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A colour outside the theme, for artwork and bin colours. */
  fixedColor?: string;
};

/** Decoration: the control or row around it carries the accessible name. */
export function Icon({
  name,
  size = 20,
  color = 'foreground',
  fixedColor,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={fixedColor ?? colors[color]} />;
}
