import { DEMO_METERS, type DemoMeter } from '../meters/readingSeries.js';
import type { StopPlan } from './routePlans.js';

export function findStopMeters({ assetnum, meterNames }: StopPlan): DemoMeter[] {
  return DEMO_METERS.filter(
    ({ asset, definition }) =>
      asset.assetnum === assetnum && (meterNames?.includes(definition.meterName) ?? true),
  );
}
