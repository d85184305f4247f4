import { fireEvent, render, screen } from '@testing-library/react-native';

import { useIsSoftKeyboardOpen } from '../../hooks/useIsSoftKeyboardOpen';
import { TextField } from '../forms/TextField';
import { SubmitFormContext } from '../forms/useSubmitOnEnter';

jest.mock('../../hooks/useIsSoftKeyboardOpen');

function typeAndPressEnter({
  delayMs,
  isSoftKeyboard,
}: {
  delayMs: number;
  isSoftKeyboard: boolean;
}) {
  jest.mocked(useIsSoftKeyboardOpen).mockReturnValue(isSoftKeyboard);
  const submitForm = jest.fn();
  render(
    <SubmitFormContext value={submitForm}>
      <TextField label="Bar code" />
    </SubmitFormContext>,
  );
  fireEvent(screen.getByLabelText('Bar code'), 'change');
  jest.advanceTimersByTime(delayMs);
  fireEvent(screen.getByLabelText('Bar code'), 'submitEditing');
  return submitForm;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('submits on the Enter of a hardware keyboard', () => {
  expect(typeAndPressEnter({ delayMs: 200, isSoftKeyboard: false })).toHaveBeenCalledTimes(1);
});

it('does not submit on the Enter that ends a scan', () => {
  expect(typeAndPressEnter({ delayMs: 10, isSoftKeyboard: false })).not.toHaveBeenCalled();
});

it('does not submit on the return key of the soft keyboard', () => {
  expect(typeAndPressEnter({ delayMs: 200, isSoftKeyboard: true })).not.toHaveBeenCalled();
});
