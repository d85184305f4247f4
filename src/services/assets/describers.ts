import type { assetReducers } from '../../domain/assets/reducers';
import { isPositionChange } from '../../domain/map/coordinates';
import type { ChangeDescribers, DescriptionContext } from '../sync/descriptionTypes';

export function describeLocation(location: string, { getRecord }: DescriptionContext): string {
  return getRecord('location', location)?.description ?? location;
}

export const assetDescribers: ChangeDescribers<keyof typeof assetReducers> = {
  'asset.update': ({ assetnum, changedFields }, { t }) => ({
    title: t(isPositionChange(changedFields) ? 'assets.changes.position' : 'assets.form.editAsset'),
    subject: assetnum,
  }),
  'asset.move': ({ assetnum, location }, context) => ({
    title: context.t('assets.changes.move', { location: describeLocation(location, context) }),
    subject: assetnum,
  }),
  'location.update': ({ location, changedFields }, context) => ({
    title: context.t(
      isPositionChange(changedFields) ? 'assets.changes.position' : 'assets.form.editLocation',
    ),
    subject: describeLocation(location, context),
  }),
  'audit.finish': ({ location, found, moved, missing }, context) => ({
    title: context.t('audits.change', {
      found: found.length,
      moved: moved.length,
      missing: missing.length,
    }),
    subject: describeLocation(location, context),
  }),
};
