import type { IconType } from 'react-icons';
import {
  IoAccessibility,
  IoConstruct,
  IoCube,
  IoFootball,
  IoHappy,
  IoStar,
  IoTrash,
} from 'react-icons/io5';

import type { PlaceType } from '../../api/generated';
import type { Tone } from '../../theme/tokens';

export const APPEARANCE_BY_PLACE_TYPE: Record<PlaceType, { icon: IconType; tone: Tone }> = {
  sport: { icon: IoFootball, tone: 'red' },
  playground: { icon: IoHappy, tone: 'yellow' },
  barrier_free: { icon: IoAccessibility, tone: 'blue' },
  waste_yard: { icon: IoConstruct, tone: 'green' },
  collection_point: { icon: IoTrash, tone: 'green' },
  large_container: { icon: IoCube, tone: 'yellow' },
  interesting: { icon: IoStar, tone: 'violet' },
};
