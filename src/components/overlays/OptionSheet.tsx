import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import type { Tone } from '../../constants/theme';
import { Icon } from '../Icon';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { Touchable } from '../Touchable';
import { Sheet } from './Sheet';

export interface SheetOption<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: LucideIcon;
  tone?: Tone;
}

interface OptionSheetProps<Value> {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  options: readonly SheetOption<Value>[];
  /** The current choice. Omit it for a menu of actions. */
  selectedValue?: Value;
  onSelect: (value: Value) => void;
}

/** A sheet of choices or actions that closes when one is chosen. */
export function OptionSheet<Value>({
  options,
  selectedValue,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  const isMenu = selectedValue === undefined;
  return (
    <Sheet {...sheetProps}>
      <ListCard>
        {options.map(({ value, label, description, icon, tone }, index) => (
          <Touchable
            key={index}
            role={isMenu ? 'button' : 'radio'}
            aria-label={label}
            aria-checked={isMenu ? undefined : value === selectedValue}
            accessibilityHint={description}
            onPress={() => {
              sheetProps.onClose();
              onSelect(value);
            }}
          >
            <ListRow
              title={label}
              subtitle={description}
              icon={icon}
              tone={tone}
              trailing={
                !isMenu && value === selectedValue && <Icon icon={Check} color="accent" size={22} />
              }
            />
          </Touchable>
        ))}
      </ListCard>
    </Sheet>
  );
}
