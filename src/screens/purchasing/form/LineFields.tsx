import PackagePlus from 'lucide-react-native/icons/package-plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { Controller, useFieldArray, useFormState, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { DateTimeField } from '../../../components/forms/DateTimeField';
import { FieldError } from '../../../components/forms/FieldError';
import { FormTextField } from '../../../components/forms/FormTextField';
import { IconButton } from '../../../components/IconButton';
import { ItemPicker } from '../../../components/inventory/ItemPicker';
import { Column } from '../../../components/layout/Flex';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { spacing } from '../../../constants/theme';
import type { ItemSummary } from '../../../domain/inventory/types';
import { parseDecimal } from '../../../domain/parseNumber';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useMoneyFormatter } from '../../../hooks/useMoneyFormatter';
import { useToast } from '../../../hooks/useOverlays';
import { joinDetails } from '../../../i18n/createFormatter';
import { TotalRow } from '../TotalRow';
import { ItemScanner } from './ItemScanner';
import {
  buildLineValues,
  MAX_LINE_COUNT,
  type LineValues,
  type RequisitionInput,
  type RequisitionValues,
} from './requisitionForm';

type FormControl = Control<RequisitionValues, unknown, RequisitionInput>;

interface LineCardProps {
  control: FormControl;
  index: number;
  line: LineValues;
  onRemove: () => void;
}

function LineCard({ control, index, line, onRemove }: LineCardProps): ReactElement {
  const { itemnum, description, issueUnit: unit, unitCost } = line;
  const { t } = useTranslation();
  const formatMoney = useMoneyFormatter();
  const price =
    unitCost === null
      ? t('purchasing.line.noPrice')
      : t('purchasing.line.unitPrice', { unit, unitCost: formatMoney(unitCost) });

  return (
    <Card gap="none" style={styles.card}>
      <ListRow
        title={description}
        subtitle={joinDetails(itemnum, price)}
        trailing={
          <IconButton
            icon={Trash2}
            color="muted"
            label={t('purchasing.form.removeItem', { description })}
            onPress={onRemove}
          />
        }
      />
      <Column>
        <FormTextField
          control={control}
          name={`lines.${index}.qty`}
          label={t('purchasing.fields.quantity')}
          unit={unit}
          inputMode="decimal"
          selectTextOnFocus
        />
        <Controller
          control={control}
          name={`lines.${index}.requiredDate`}
          render={({ field: { value, onChange }, fieldState }) => (
            <DateTimeField
              mode="date"
              label={t('purchasing.fields.requiredDate')}
              value={value}
              onChange={onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      </Column>
    </Card>
  );
}

interface LineFieldsProps {
  control: FormControl;
  /** For the first line. A later line takes the date of the one before it. */
  defaultDate: string;
}

export function LineFields({ control, defaultDate }: LineFieldsProps): ReactElement {
  const { t } = useTranslation();
  const picker = useDisclosure();
  const showToast = useToast();
  const { fields, append, remove } = useFieldArray({ control, name: 'lines' });
  const lines = useWatch({ control, name: 'lines' });
  const linesError = useFormState({ control, name: 'lines' }).errors.lines;
  const canAddLine = lines.length < MAX_LINE_COUNT;

  function addItem(item: ItemSummary): void {
    if (lines.some(({ itemnum }) => itemnum === item.itemnum)) {
      showToast({
        tone: 'warning',
        message: t('purchasing.form.alreadyAdded', { description: item.description }),
      });
    } else {
      append(buildLineValues(item, lines.at(-1)?.requiredDate ?? defaultDate), {
        shouldFocus: false,
      });
    }
  }

  return (
    <>
      {fields.map((line, index) => (
        <LineCard
          key={line.id}
          control={control}
          index={index}
          line={line}
          onRemove={() => remove(index)}
        />
      ))}
      <ListCard>
        {canAddLine && (
          <ListRow
            icon={PackagePlus}
            tone="accent"
            title={t(
              lines.length > 0 ? 'purchasing.form.addAnotherItem' : 'purchasing.form.addItem',
            )}
            subtitle={t('purchasing.form.addItemAdvice')}
            onPress={picker.open}
          />
        )}
        {lines.length > 0 && (
          <TotalRow
            isEstimate
            lines={lines.map(({ qty, unitCost }) => ({
              unitCost,
              qty: Math.max(0, parseDecimal(qty) ?? 0),
            }))}
          />
        )}
      </ListCard>
      <FieldError message={(linesError?.root ?? linesError)?.message} />
      <ItemPicker isOpen={picker.isOpen} onClose={picker.close} onSelect={addItem} />
      {canAddLine && <ItemScanner onScan={addItem} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
});
