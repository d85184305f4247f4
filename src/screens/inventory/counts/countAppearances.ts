import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Diff from 'lucide-react-native/icons/diff';
import Flag from 'lucide-react-native/icons/flag';
import Scale from 'lucide-react-native/icons/scale';

import type { Tone } from '../../../constants/theme';
import type { CountStatus } from '../../../domain/inventory/types';

export const COUNT_APPEARANCES: Record<CountStatus, { icon: LucideIcon; tone: Tone }> = {
  matches: { icon: Check, tone: 'success' },
  differs: { icon: Diff, tone: 'info' },
  flagged: { icon: Flag, tone: 'warning' },
  reconciled: { icon: Scale, tone: 'success' },
};
