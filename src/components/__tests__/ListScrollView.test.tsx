import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit/math/range';
import { Text } from 'react-native';

import { ListScrollView } from '../lists/ListScrollView';

const ROW_HEIGHT = 100;

function TestList({ rowNumbers }: { rowNumbers: number[] }) {
  return (
    <FlashList
      testID="list"
      data={rowNumbers}
      keyExtractor={String}
      renderItem={({ item }) => <Text>Row {item}</Text>}
      renderScrollComponent={ListScrollView}
    />
  );
}

function advanceTime(durationMs: number) {
  act(() => jest.advanceTimersByTime(durationMs));
}

function scrollToIndex(index: number) {
  advanceTime(16);
  fireEvent.scroll(screen.getByTestId('list'), {
    nativeEvent: { contentOffset: { y: index * ROW_HEIGHT } },
  });
}

/** The scroll view reports the offset that FlashList corrected. */
function dropFirstPage(firstVisibleIndex: number) {
  screen.rerender(<TestList rowNumbers={range(50, 500)} />);
  scrollToIndex(firstVisibleIndex - 50);
}

beforeEach(() => {
  jest.useFakeTimers();
  render(<TestList rowNumbers={range(500)} />);
});

it('shows the rows where a fast scroll ended just before a page was dropped', () => {
  for (const index of [100, 150, 200, 250, 300]) scrollToIndex(index);
  dropFirstPage(300);

  advanceTime(1000);

  expect(screen.getByText('Row 300')).toBeOnTheScreen();
});

it('shows the rows of a jump made just after a page was dropped', () => {
  scrollToIndex(300);
  dropFirstPage(300);
  scrollToIndex(400);

  advanceTime(1000);

  expect(screen.getByText('Row 450')).toBeOnTheScreen();
});
