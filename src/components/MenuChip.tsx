import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { useDisclosure } from '../hooks/useDisclosure';
import { Chip } from './Chip';
import { OptionSheet, type SheetOption } from './overlays/OptionSheet';

interface MenuChipProps<Value> {
  /** Names the setting, such as "Sort by". The chip shows the chosen option. */
  title: string;
  options: readonly SheetOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Replaces the chevron. */
  icon?: LucideIcon;
  isSelected?: boolean;
}

/** A chip that chooses one of `options` in a sheet. */
export function MenuChip<Value>({
  title,
  options,
  value,
  onChange,
  icon,
  isSelected,
}: MenuChipProps<Value>): ReactElement {
  const sheet = useDisclosure();
  const label = options.find((option) => option.value === value)?.label ?? title;
  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={`${title}: ${label}`}
        icon={icon}
        hasMenu={!icon}
        isSelected={isSelected}
        onPress={sheet.open}
      />
      <OptionSheet
        title={title}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        options={options}
        selectedValue={value}
        onSelect={onChange}
      />
    </>
  );
}
