import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import type { ReactElement } from 'react';

import { ListRow } from '../../../components/ListRow';
import { Touchable } from '../../../components/Touchable';

interface TaskCheckboxProps {
  description: string;
  subtitle?: string;
  isDone: boolean;
  /** Without it, the row is read-only. */
  onToggle?: () => void;
}

export function TaskCheckbox({
  description,
  subtitle,
  isDone,
  onToggle,
}: TaskCheckboxProps): ReactElement {
  const row = (
    <ListRow
      icon={isDone ? Check : Circle}
      tone={isDone ? 'success' : 'neutral'}
      title={description}
      subtitle={subtitle}
    />
  );
  if (!onToggle) return row;
  return (
    <Touchable role="checkbox" aria-label={description} aria-checked={isDone} onPress={onToggle}>
      {row}
    </Touchable>
  );
}
