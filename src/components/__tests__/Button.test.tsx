import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from '../Button';

it('ignores a second press while the first is pending', () => {
  const onPress = jest.fn(() => new Promise(() => undefined));
  render(<Button label="Save" onPress={onPress} />);

  fireEvent.press(screen.getByRole('button'));
  fireEvent.press(screen.getByRole('button'));

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('is enabled again once the press has settled', async () => {
  render(<Button label="Save" onPress={() => Promise.resolve()} />);

  await act(async () => fireEvent.press(screen.getByRole('button')));

  expect(screen.getByRole('button')).toBeEnabled();
});
