import { compact } from 'es-toolkit/array/compact';
import type { TFunction } from 'i18next';

import type { Asset } from '../../domain/assets/types';

/** Returns a sentence for each effect that a move has on the asset tree. */
export function describeMoveEffects(asset: Asset, descendants: string[], t: TFunction): string[] {
  return compact([
    descendants.length > 0 && t('assets.move.descendants', { count: descendants.length }),
    asset.parentAssetnum && t('assets.move.detaches', { parent: asset.parentAssetnum }),
  ]);
}
