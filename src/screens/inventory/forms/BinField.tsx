import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FieldProps } from '../../../components/forms/Field';
import { FieldError } from '../../../components/forms/FieldError';
import { SelectField } from '../../../components/forms/SelectField';
import { OptionSheet } from '../../../components/overlays/OptionSheet';
import type { BinStock, Item } from '../../../domain/inventory/types';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useFormatter } from '../../../hooks/useFormatter';
import { joinDetails } from '../../../i18n/createFormatter';

interface BinFieldProps extends FieldProps {
  item: Item;
  value: BinStock | undefined;
  onChange: (stock: BinStock) => void;
}

/** Chooses one of the bins that stock `item`. */
export function BinField({ item, value, onChange, ...fieldProps }: BinFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const sheet = useDisclosure();
  if (item.balances.length === 0) return <FieldError message={t('inventory.item.noBins')} />;

  const options = item.balances.map((stock) => ({
    value: stock,
    label: joinDetails(stock.bin, stock.storeroomName),
    description: formatQuantity(stock.currentBal, item.issueUnit),
    icon: Archive,
  }));
  return (
    <>
      <SelectField
        {...fieldProps}
        valueText={options.find((option) => option.value === value)?.label}
        onPress={sheet.open}
      />
      <OptionSheet
        title={fieldProps.label}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        options={options}
        selectedValue={value}
        onSelect={onChange}
      />
    </>
  );
}
