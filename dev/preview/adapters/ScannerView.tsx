import type { KeyboardEvent, ReactElement } from 'react';

import type { ScannerViewProps } from '../../../src/platform/platformAdapters';
import { SAMPLE_PHOTO_URI } from './PhotoCameraView';
import { useCameraStart } from './useCameraStart';

const demoCodeFiles = require.context<{ code: string; label: string }[]>('../demoCodes');
const DEMO_CODES = demoCodeFiles.keys().flatMap((key) => demoCodeFiles(key));

/** Shows the demo codes as printed labels. The first label takes a typed code. */
export function ScannerView({ isTorchOn, onScan, onError }: ScannerViewProps): ReactElement {
  useCameraStart(onError);

  function submitTypedCode({ key, currentTarget }: KeyboardEvent<HTMLInputElement>): void {
    if (key !== 'Enter' || !currentTarget.value) return;
    onScan(currentTarget.value);
    currentTarget.value = '';
  }

  return (
    <div className="preview-fill preview-camera preview-scanner" data-torch={isTorchOn}>
      <img className="preview-fill" alt="" src={SAMPLE_PHOTO_URI} />
      <div
        className="preview-labels"
        onWheel={(event) => event.currentTarget.scrollBy(event.deltaY, 0)}
      >
        <div className="preview-label">
          <input
            aria-label="Simulated bar code"
            placeholder="Type a code, Enter"
            onKeyDown={submitTypedCode}
          />
          <small>or scroll to a demo label</small>
        </div>
        {DEMO_CODES.map(({ code, label }) => (
          // CSS draws the text, so that a test's search for a record's name does not match a label.
          <button
            key={code}
            className="preview-label"
            aria-label={`Demo code ${code}`}
            onClick={() => onScan(code)}
          >
            <strong data-text={code} />
            <small data-text={label} />
          </button>
        ))}
      </div>
    </div>
  );
}
