import { FlashList } from '@shopify/flash-list';
import { render, screen } from '@testing-library/react-native';
import { Text, View } from 'react-native';

import { ListCell } from '../lists/ListCell';

function TestList({ items }: { items: string[] }) {
  return (
    <FlashList
      data={items}
      renderItem={({ item }) => <Text>{item}</Text>}
      CellRendererComponent={ListCell}
    />
  );
}

it('ignores a layout event that arrives after its row was removed', () => {
  jest.useFakeTimers();
  render(<TestList items={['first', 'second', 'third']} />);
  const lastCell = screen.UNSAFE_getAllByType(ListCell).at(-1);
  const staleHandler = lastCell?.findByType(View).props.onLayout;

  screen.rerender(<TestList items={['first']} />);

  expect(() =>
    staleHandler({ nativeEvent: { layout: { width: 390, height: 100 } } }),
  ).not.toThrow();
});
