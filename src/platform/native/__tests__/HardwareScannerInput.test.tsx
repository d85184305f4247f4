import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, TextInput } from 'react-native';

import { HardwareScannerInput } from '../HardwareScannerInput';

const onScan = jest.fn();
const focus = jest.spyOn(TextInput.prototype, 'focus');
const getFocusedInput = jest.spyOn(TextInput.State, 'currentlyFocusedInput') as jest.Mock;
const isScreenReaderEnabled = jest.spyOn(AccessibilityInfo, 'isScreenReaderEnabled');

async function renderInput() {
  render(<HardwareScannerInput focusRequestCount={0} onScan={onScan} />);
  await jest.advanceTimersByTimeAsync(1000);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  getFocusedInput.mockReturnValue(null);
  isScreenReaderEnabled.mockResolvedValue(false);
});

afterEach(() => jest.useRealTimers());

it('takes the focus without a tap and without the soft keyboard', async () => {
  await renderInput();

  expect(focus).toHaveBeenCalledTimes(1);
  expect(screen.root).toHaveProp('showSoftInputOnFocus', false);
});

it('reports a code once when Enter follows it', async () => {
  await renderInput();

  fireEvent(screen.root, 'submitEditing', { nativeEvent: { text: 'BRG-6205' } });

  expect(onScan.mock.calls).toEqual([['BRG-6205']]);
});

it('is empty for the next code', async () => {
  await renderInput();
  fireEvent.changeText(screen.root, 'BRG-6205');

  fireEvent(screen.root, 'submitEditing', { nativeEvent: { text: 'BRG-6205' } });

  expect(screen.root).toHaveDisplayValue('');
});

it('ignores Enter without a code', async () => {
  await renderInput();

  fireEvent(screen.root, 'submitEditing', { nativeEvent: { text: ' ' } });

  expect(onScan).not.toHaveBeenCalled();
});

it('leaves the focus in a text field', async () => {
  getFocusedInput.mockReturnValue({});

  await renderInput();

  expect(focus).not.toHaveBeenCalled();
});

it('leaves the focus to a screen reader', async () => {
  isScreenReaderEnabled.mockResolvedValue(true);

  await renderInput();

  expect(focus).not.toHaveBeenCalled();
});

describe('after it has lost the focus', () => {
  beforeEach(async () => {
    await renderInput();
    focus.mockClear();
  });

  it('leaves the focus wherever Tab moved it', async () => {
    await jest.advanceTimersByTimeAsync(60_000);

    expect(focus).not.toHaveBeenCalled();
  });

  it('takes the focus on request', async () => {
    screen.rerender(<HardwareScannerInput focusRequestCount={1} onScan={onScan} />);
    await jest.advanceTimersByTimeAsync(1000);

    expect(focus).toHaveBeenCalledTimes(1);
  });

  it('takes the focus when the soft keyboard closes', async () => {
    DeviceEventEmitter.emit('keyboardDidHide');
    await jest.advanceTimersByTimeAsync(0);

    expect(focus).toHaveBeenCalledTimes(1);
  });
});
