import type { LucideIcon } from 'lucide-react-native';
import Barcode from 'lucide-react-native/icons/barcode';
import Boxes from 'lucide-react-native/icons/boxes';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Clock from 'lucide-react-native/icons/clock';
import FileText from 'lucide-react-native/icons/file-text';
import ListTodo from 'lucide-react-native/icons/list-todo';
import Route from 'lucide-react-native/icons/route';
import Scale from 'lucide-react-native/icons/scale';
import Tag from 'lucide-react-native/icons/tag';

const ICONS_BY_REPORT_ID: Record<string, LucideIcon> = {
  workOrder: ClipboardList,
  backlog: ListTodo,
  labor: Clock,
  balances: Boxes,
  countVariance: Scale,
  binLabels: Barcode,
  inspections: Route,
  auditSummary: ClipboardCheck,
  assetLabels: Tag,
};

export function getReportIcon(reportId: string): LucideIcon {
  return ICONS_BY_REPORT_ID[reportId] ?? FileText;
}
