import type { OperatingStatus } from '../../domain/assets/types';

export const SELECTABLE_STATUSES: OperatingStatus[] = ['OPERATING', 'NOT READY'];

export interface PickerProps<Row> {
  isOpen: boolean;
  onClose: () => void;
  onSelect: (row: Row) => void;
}
