import { fireEvent, render, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { HardwareScannerInput } from '../HardwareScannerInput';

let focusedInput: object | null;

function getScannerInputs() {
  return screen.UNSAFE_getAllByType(TextInput).map((element) => element.instance);
}

beforeEach(() => {
  jest.useFakeTimers();
  focusedInput = null;
  (jest.spyOn(TextInput.State, 'currentlyFocusedInput') as jest.Mock).mockImplementation(
    () => focusedInput,
  );
  const focus = jest.spyOn(TextInput.prototype, 'focus').mockImplementation(() => {
    focusedInput = focus.mock.contexts.at(-1);
  });
});

afterEach(() => jest.useRealTimers());

it('takes the focus without a tap and without the soft keyboard', () => {
  render(<HardwareScannerInput onScan={jest.fn()} />);

  expect(getScannerInputs().indexOf(focusedInput)).toBe(0);
  expect(screen.root).toHaveProp('showSoftInputOnFocus', false);
});

it('reports a code once when Enter follows it', () => {
  const onScan = jest.fn();
  render(<HardwareScannerInput onScan={onScan} />);

  fireEvent(screen.root, 'submitEditing', { nativeEvent: { text: 'BRG-6205' } });

  expect(onScan.mock.calls).toEqual([['BRG-6205']]);
});

it('ignores Enter without a code', () => {
  const onScan = jest.fn();
  render(<HardwareScannerInput onScan={onScan} />);

  fireEvent(screen.root, 'submitEditing', { nativeEvent: { text: ' ' } });

  expect(onScan).not.toHaveBeenCalled();
});

it('waits for the user to leave a text field before it takes the focus', () => {
  const searchField = {};
  focusedInput = searchField;
  render(<HardwareScannerInput onScan={jest.fn()} />);
  jest.advanceTimersByTime(1000);
  expect(focusedInput).toBe(searchField);

  focusedInput = null;
  jest.advanceTimersByTime(1000);

  expect(getScannerInputs().indexOf(focusedInput)).toBe(0);
});

it('gives the focus to the later of two instances', () => {
  render(
    <>
      <HardwareScannerInput onScan={jest.fn()} />
      <HardwareScannerInput onScan={jest.fn()} />
    </>,
  );

  jest.advanceTimersByTime(1000);

  expect(getScannerInputs().indexOf(focusedInput)).toBe(1);
});
