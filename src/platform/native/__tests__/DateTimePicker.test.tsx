import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';

import { createI18n } from '../../../i18n/createI18n';
import { DateTimePicker } from '../DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const INITIAL_DATE = new Date('2027-01-11T08:00:00Z');
const SELECTED_DATE = new Date('2027-01-15T08:00:00Z');
const onChange = jest.fn();
const onClose = jest.fn();

function buildPicker() {
  return (
    <I18nextProvider i18n={createI18n()}>
      <DateTimePicker
        mode="date"
        value={INITIAL_DATE}
        accessibilityLabel="Due date"
        onChange={(value) => onChange(value)}
        onClose={onClose}
      />
    </I18nextProvider>
  );
}

beforeEach(() => jest.clearAllMocks());

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    render(buildPicker());
  });

  it('does not reopen the dialog when the form renders again', () => {
    screen.rerender(buildPicker());

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('reports the confirmed date and closes', () => {
    const [{ onValueChange }] = (DateTimePickerAndroid.open as jest.Mock).mock.lastCall;

    onValueChange({}, SELECTED_DATE);

    expect(onChange).toHaveBeenCalledWith(SELECTED_DATE);
    expect(onClose).toHaveBeenCalled();
  });
});

describe('on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    render(buildPicker());
  });

  it('reports a date and stays open', () => {
    fireEvent(screen.getByLabelText('Due date'), 'valueChange', {}, SELECTED_DATE);

    expect(onChange).toHaveBeenCalledWith(SELECTED_DATE);
    expect(onClose).not.toHaveBeenCalled();
  });

  it('confirms the initial date on Done', () => {
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onChange).toHaveBeenCalledWith(INITIAL_DATE);
    expect(onClose).toHaveBeenCalled();
  });
});
