import type { IconType } from 'react-icons';
import {
  IoAddCircle,
  IoAlertCircle,
  IoBusiness,
  IoCalendar,
  IoCar,
  IoCheckmarkCircle,
  IoCube,
  IoDocumentText,
  IoHelpCircle,
  IoLocation,
  IoLockClosed,
  IoNewspaper,
  IoPartlySunny,
  IoShield,
  IoSync,
  IoTrailSign,
  IoTrash,
} from 'react-icons/io5';

import type { Action, KindName } from '../../api/generated';
import type { Tone } from '../../theme/tokens';

type Appearance = { icon: IconType; tone: Tone };

export const APPEARANCE_BY_KIND: Record<KindName, Appearance> = {
  streets: { icon: IoTrailSign, tone: 'green' },
  places: { icon: IoLocation, tone: 'green' },
  containers: { icon: IoCube, tone: 'yellow' },
  cleaning: { icon: IoCar, tone: 'yellow' },
  events: { icon: IoCalendar, tone: 'violet' },
  officers: { icon: IoShield, tone: 'blue' },
  departments: { icon: IoBusiness, tone: 'blue' },
  weather: { icon: IoPartlySunny, tone: 'yellow' },
  notices: { icon: IoDocumentText, tone: 'violet' },
  news: { icon: IoNewspaper, tone: 'violet' },
};

export const APPEARANCE_BY_ACTION: Record<Action, Appearance> = {
  rejected: { icon: IoAlertCircle, tone: 'red' },
  kept: { icon: IoLockClosed, tone: 'violet' },
  removed: { icon: IoTrash, tone: 'red' },
  missing: { icon: IoHelpCircle, tone: 'yellow' },
  released: { icon: IoHelpCircle, tone: 'gray' },
  updated: { icon: IoSync, tone: 'blue' },
  created: { icon: IoAddCircle, tone: 'green' },
  unchanged: { icon: IoCheckmarkCircle, tone: 'gray' },
};
