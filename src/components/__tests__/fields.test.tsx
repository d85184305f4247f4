import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '../../i18n/createI18n';
import { PickerField } from '../forms/PickerField';
import { QuantityStepper } from '../forms/QuantityStepper';
import { SearchField } from '../forms/SearchField';
import { OverlayProvider } from '../overlays/OverlayProvider';

const i18n = createI18n();

function renderField(field: ReactElement) {
  render(
    <I18nextProvider i18n={i18n}>
      <OverlayProvider>{field}</OverlayProvider>
    </I18nextProvider>,
  );
}

describe('QuantityStepper', () => {
  it.each([
    ['Increase', '1,25', '2.25'],
    ['Increase', '', '1'],
    ['Decrease', '1.1', '0.1'],
    ['Decrease', '0.5', '0'],
  ])('%s turns "%s" into "%s"', (name, value, expected) => {
    const onChange = jest.fn();
    renderField(<QuantityStepper label="Quantity" value={value} onChange={onChange} />);

    fireEvent.press(screen.getByRole('button', { name }));

    expect(onChange).toHaveBeenCalledWith(expected);
  });
});

describe('SearchField', () => {
  it('searches once for a burst of typing', async () => {
    const onSearch = jest.fn();
    renderField(<SearchField placeholder="Search" onSearch={onSearch} />);

    for (const text of ['p', 'pu', 'pump '])
      fireEvent.changeText(screen.getByRole('searchbox'), text);

    await waitFor(() => expect(onSearch.mock.calls).toEqual([['pump']]));
  });

  it('clears the search without a delay', () => {
    const onSearch = jest.fn();
    renderField(<SearchField placeholder="Search" initialText="pump" onSearch={onSearch} />);

    fireEvent.press(screen.getByRole('button', { name: 'Clear search' }));

    expect(onSearch).toHaveBeenCalledWith('');
  });
});

describe('PickerField', () => {
  it('reports the value chosen on the iOS wheel', () => {
    const onChange = jest.fn();
    const options = [
      { value: 1, label: 'Emergency' },
      { value: 2, label: 'High' },
    ];
    renderField(<PickerField label="Priority" options={options} value={1} onChange={onChange} />);

    fireEvent.press(screen.getByRole('button', { name: 'Priority: Emergency' }));
    fireEvent(screen.getByLabelText('Priority'), 'valueChange', '2', 1);

    expect(onChange).toHaveBeenCalledWith(2);
  });
});
