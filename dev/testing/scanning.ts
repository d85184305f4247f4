import { setImmediate as waitForEffects } from 'node:timers/promises';

import { fireEvent, screen } from '@testing-library/react-native';
import { delay } from 'es-toolkit/promise/delay';

import { fillField } from './renderApp';

const AIMING_TIME_MS = 450;

/** Reads `code` with the hardware scanner, while no text field has the focus. */
export async function scanWithHardware(code: string): Promise<void> {
  fireEvent(await screen.findByTestId('hardware-scanner-input'), 'scan', code);
}

export async function scanWithCamera(code: string): Promise<void> {
  fireEvent(await screen.findByTestId('scanner-view'), 'scan', code);
}

export async function pressEnter(label: string): Promise<void> {
  const field = await screen.findByLabelText(label);
  fireEvent(field, 'submitEditing', { nativeEvent: { text: field.props.value } });
  await waitForEffects();
}

/** After a pause, a hardware scanner changes the focused field to `text` and sends Enter. */
export async function scanIntoField(label: string, text: string): Promise<void> {
  await delay(AIMING_TIME_MS);
  await fillField(label, text);
  await pressEnter(label);
}
