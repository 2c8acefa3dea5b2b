import type { IconType } from 'react-icons';
import {
  IoBulb,
  IoCar,
  IoCheckmarkCircle,
  IoCloseCircle,
  IoConstruct,
  IoFileTray,
  IoHelpCircle,
  IoLeaf,
  IoMail,
  IoTabletLandscape,
  IoTrash,
} from 'react-icons/io5';

import type { ReportCategory, ReportStatus } from '../../api/generated';
import type { Tone } from '../../theme/tokens';

type Appearance = { icon: IconType; tone: Tone };

export const CATEGORY_APPEARANCES: Record<ReportCategory, Appearance> = {
  bench: { icon: IoTabletLandscape, tone: 'violet' },
  lighting: { icon: IoBulb, tone: 'green' },
  waste: { icon: IoTrash, tone: 'yellow' },
  road: { icon: IoCar, tone: 'blue' },
  greenery: { icon: IoLeaf, tone: 'green' },
  other: { icon: IoHelpCircle, tone: 'red' },
};

export const STATUS_APPEARANCES: Record<ReportStatus, Appearance> = {
  sent: { icon: IoMail, tone: 'blue' },
  accepted: { icon: IoFileTray, tone: 'violet' },
  in_progress: { icon: IoConstruct, tone: 'yellow' },
  resolved: { icon: IoCheckmarkCircle, tone: 'green' },
  rejected: { icon: IoCloseCircle, tone: 'red' },
};
