import { render } from '@testing-library/react-native';
import { View } from 'react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import { buildWorkOrder } from '../../../../dev/fakeServer/fixtures/workOrders';
import { DragController } from '../drag/DragController';
import { RowDrag } from '../drag/RowDrag';

const workOrder = buildWorkOrder();

function createView(y: number) {
  return { getBoundingClientRect: () => ({ x: 0, y, width: 300, height: 100 }) } as View;
}

/** Long-presses the middle of a row, 300 below Tom's card, and moves by `translationY`. */
function longPressRow(translationY: number, endState: State = State.END) {
  const callbacks = { onDrop: jest.fn(), onPress: jest.fn() };
  const controller = new DragController(jest.fn());
  controller.setDropArea({ viewport: createView(0), content: createView(0), scrollTo: jest.fn() });
  controller.setTarget('tom', createView(0));
  const drag = new RowDrag(controller);
  drag.setOptions({ workOrder, ...callbacks }, createView(300));
  render(
    <GestureDetector gesture={drag.rowGesture}>
      <View />
    </GestureDetector>,
  );

  const [longPress] = drag.rowGesture.toGestureArray();
  fireGestureHandler(longPress!, [
    { state: State.ACTIVE, x: 150, y: 50, absoluteX: 150, absoluteY: 350 },
    {
      state: endState,
      absoluteX: 150,
      absoluteY: 350 + translationY,
      translationX: 0,
      translationY,
    },
  ]);
  return { drops: callbacks.onDrop.mock.calls, pressCount: callbacks.onPress.mock.calls.length };
}

it('drops a long-pressed job on the person under the finger', () => {
  expect(longPressRow(-300)).toEqual({ drops: [[workOrder, 'tom']], pressCount: 0 });
});

it('does nothing when the finger lifts outside the crew', () => {
  expect(longPressRow(-100)).toEqual({ drops: [], pressCount: 0 });
});

it('does nothing when the system cancels the touch', () => {
  expect(longPressRow(-300, State.CANCELLED)).toEqual({ drops: [], pressCount: 0 });
});

it('treats a long press that does not move as a tap', () => {
  expect(longPressRow(3)).toEqual({ drops: [], pressCount: 1 });
});
