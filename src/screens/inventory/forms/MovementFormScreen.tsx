import type { ReactElement, ReactNode } from 'react';

import { FormScreen } from '../../../components/forms/FormScreen';
import { Screen } from '../../../components/layout/Screen';
import { ReadFallback } from '../../../components/ReadFallback';
import { RecordTitle } from '../../../components/RecordTitle';
import type { Item } from '../../../domain/inventory/types';
import { joinDetails } from '../../../i18n/createFormatter';
import type { MovementInput } from './movementSchemas';
import type { MovementForm } from './useMovementForm';

interface MovementFormScreenProps {
  movement: MovementForm;
  title: string;
  wonum?: string | null;
  submitLabel: string;
  onSubmit: (input: MovementInput) => Promise<boolean>;
  children: (item: Item) => ReactNode;
}

/** The frame of a form about one given item. It shows the fields once that item has loaded. */
export function MovementFormScreen({
  movement,
  title,
  wonum,
  submitLabel,
  onSubmit,
  children,
}: MovementFormScreenProps): ReactElement {
  const item = movement.itemRead.data;
  if (!item) {
    return (
      <Screen title={title}>
        <ReadFallback read={movement.itemRead} />
      </Screen>
    );
  }
  return (
    <FormScreen
      title={title}
      form={movement.form}
      submitLabel={submitLabel}
      onSubmit={onSubmit}
      errorMessage={movement.saveError}
    >
      <RecordTitle code={joinDetails(item.itemnum, wonum)} description={item.description} />
      {children(item)}
    </FormScreen>
  );
}
