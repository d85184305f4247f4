import type { LucideIcon } from 'lucide-react-native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Cog from 'lucide-react-native/icons/cog';
import MapPin from 'lucide-react-native/icons/map-pin';

import type { Grant } from '../../api/types';
import type { Tone } from '../../constants/theme';
import type { MapLayer } from '../../domain/map/mapRecords';

export const LAYERS: Record<MapLayer, { icon: LucideIcon; tone: Tone; grant: Grant }> = {
  workOrder: { icon: ClipboardList, tone: 'accent', grant: 'workorders.read' },
  asset: { icon: Cog, tone: 'info', grant: 'assets.read' },
  location: { icon: MapPin, tone: 'success', grant: 'assets.read' },
};
