import { findWonum } from '../../domain/inventory/reducers';
import type { DescriptionContext } from '../sync/descriptionTypes';

export function describeWorkOrder(woId: string, { t, getRecord }: DescriptionContext): string {
  return findWonum(woId, getRecord) ?? t('workOrderChanges.unknownWorkOrder');
}
