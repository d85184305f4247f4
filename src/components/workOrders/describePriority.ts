import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import Calendar from 'lucide-react-native/icons/calendar';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import Equal from 'lucide-react-native/icons/equal';

import type { Tone } from '../../constants/theme';

const PLANNED_APPEARANCE = { name: 'planned', icon: Calendar, tone: 'neutral' } as const;

const PRIORITY_APPEARANCES = [
  { name: 'emergency', icon: ChevronsUp, tone: 'danger' },
  { name: 'high', icon: ChevronUp, tone: 'warning' },
  { name: 'medium', icon: Equal, tone: 'neutral' },
  { name: 'low', icon: ChevronDown, tone: 'neutral' },
  PLANNED_APPEARANCE,
] as const;

/** Returns `Badge` props for `priority`, from 1 ("P1 Emergency") to 5 ("P5 Planned"). */
export function describePriority(
  priority: number,
  t: TFunction,
): { label: string; icon: LucideIcon; tone: Tone } {
  const { name, icon, tone } = PRIORITY_APPEARANCES[priority - 1] ?? PLANNED_APPEARANCE;
  return {
    icon,
    tone,
    label: t('workOrders.priorityLabel', { priority, name: t(`workOrders.priority.${name}`) }),
  };
}
