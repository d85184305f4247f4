import type { ReactElement } from 'react';

import type { PermissionState } from '../../../src/platform/serviceAdapters';
import { useDeviceConditions } from '../deviceConditions';

const PERMISSIONS = [
  { condition: 'cameraPermission', label: 'Camera access' },
  { condition: 'locationPermission', label: 'Location access' },
] as const;

const PERMISSION_LABELS: Record<PermissionState, string> = {
  granted: 'Allowed',
  undetermined: 'Not asked yet',
  denied: 'Denied',
  blocked: 'Denied permanently',
};

const FEATURES = [
  { condition: 'hasCamera', label: 'Camera' },
  { condition: 'hasGpsFix', label: 'GPS signal' },
  { condition: 'hasMailAccount', label: 'Mail account' },
  { condition: 'hasFreeStorage', label: 'Free storage' },
  { condition: 'hasLargeText', label: 'Large text (150%)' },
  { condition: 'hasMapKey', label: 'Map key (after a reload)' },
] as const;

export function PermissionFields(): ReactElement[] {
  const conditions = useDeviceConditions();
  return PERMISSIONS.map(({ condition, label }) => (
    <label key={condition} className="preview-field">
      {label}
      <select
        value={conditions[condition]}
        onChange={({ target }) => useDeviceConditions.setState({ [condition]: target.value })}
      >
        {Object.entries(PERMISSION_LABELS).map(([state, stateLabel]) => (
          <option key={state} value={state}>
            {stateLabel}
          </option>
        ))}
      </select>
    </label>
  ));
}

export function FeatureFields(): ReactElement[] {
  const conditions = useDeviceConditions();
  return FEATURES.map(({ condition, label }) => (
    <label key={condition} className="preview-field">
      {label}
      <input
        type="checkbox"
        checked={conditions[condition]}
        onChange={({ target }) => useDeviceConditions.setState({ [condition]: target.checked })}
      />
    </label>
  ));
}
