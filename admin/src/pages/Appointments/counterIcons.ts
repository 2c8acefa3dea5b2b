import type { IconType } from 'react-icons';
import {
  IoBriefcase,
  IoCar,
  IoCard,
  IoCash,
  IoDocumentText,
  IoHeart,
  IoHome,
  IoPaw,
} from 'react-icons/io5';

import type { CounterIcon } from '../../api/generated';

export const COUNTER_ICONS: Record<CounterIcon, IconType> = {
  document: IoDocumentText,
  id_card: IoCard,
  home: IoHome,
  family: IoHeart,
  car: IoCar,
  pet: IoPaw,
  business: IoBriefcase,
  payment: IoCash,
};
