import type { Change, TransactionKind } from '../../domain/transactions/types';
import { assetPresentations } from '../assets/changePresentations';
import { assignmentPresentations } from '../assignments/changePresentations';
import { inventoryPresentations } from '../inventory/changePresentations';
import { meterPresentations } from '../meters/changePresentations';
import { purchasingPresentations } from '../purchasing/changePresentations';
import { routePresentations } from '../routes/changePresentations';
import { workOrderPresentations } from '../workOrders/changePresentations';
import type { ChangePresentation, ChangePresentations } from './presentationTypes';

const PRESENTATIONS: ChangePresentations = {
  ...assetPresentations,
  ...assignmentPresentations,
  ...inventoryPresentations,
  ...meterPresentations,
  ...purchasingPresentations,
  ...routePresentations,
  ...workOrderPresentations,
};

export function getPresentation<Kind extends TransactionKind>(
  kind: Kind,
): ChangePresentation<Kind> {
  return PRESENTATIONS[kind];
}

export function hasEditor({ kind, payload }: Change): boolean {
  const { openEditor, hasInput } = getPresentation(kind);
  return openEditor !== undefined && (hasInput?.(payload) ?? true);
}
