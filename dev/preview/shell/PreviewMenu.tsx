import { useState, type ReactElement } from 'react';

import { useDeviceConditions } from '../deviceConditions';
import { FeatureFields, PermissionFields } from './DeviceFields';
import { EditRecordForm, FaultForm } from './ServerForms';

/** A toolbar above the app. Its panel pushes the app down and covers none of it. */
export function PreviewMenu(): ReactElement {
  const hasNetwork = useDeviceConditions((conditions) => conditions.hasNetwork);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <aside className="preview-menu" aria-label="Preview menu">
      <div className="preview-toolbar">
        <span>Browser preview</span>
        <button
          data-active={!hasNetwork}
          onClick={() => useDeviceConditions.setState({ hasNetwork: !hasNetwork })}
        >
          {hasNetwork ? 'Cut network' : 'Restore network'}
        </button>
        <button aria-expanded={isOpen} onClick={() => setIsOpen(!isOpen)}>
          {isOpen ? 'Hide tools' : 'Tools'}
        </button>
      </div>
      {isOpen && (
        <div className="preview-panel">
          <FaultForm />
          <EditRecordForm />
          <section>
            <h3>Device</h3>
            <FeatureFields />
          </section>
          <section>
            <h3>Permissions</h3>
            <PermissionFields />
          </section>
        </div>
      )}
    </aside>
  );
}
