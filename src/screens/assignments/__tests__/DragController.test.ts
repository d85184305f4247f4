import { buildWorkOrder } from '../../../../dev/fakeServer/fixtures/workOrders';
import { DragController } from '../drag/DragController';

const workOrder = buildWorkOrder();

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/** Starts a drag below a viewport 200 high that holds the targets a, b and c, each 100 high. */
function startDrag() {
  const playFeedback = jest.fn();
  const controller = new DragController(playFeedback);
  const scroll = { offset: 0 };
  const createScrolledView = (top: number, height: number) => ({
    getBoundingClientRect: () => ({ x: 0, y: top - scroll.offset, width: 300, height }),
  });
  controller.setDropArea({
    viewport: { getBoundingClientRect: () => ({ x: 0, y: 0, width: 300, height: 200 }) },
    content: createScrolledView(0, 300),
    scrollTo: (offset) => Object.assign(scroll, { offset }),
  });
  ['a', 'b', 'c'].forEach((id, index) =>
    controller.setTarget(id, createScrolledView(index * 100, 100)),
  );
  controller.startDrag(workOrder, { x: 20, y: 500 });

  function holdPointer(y: number) {
    controller.movePointer({ x: 20, y });
    jest.advanceTimersByTime(1000);
  }
  return { controller, playFeedback, scroll, holdPointer };
}

it('drops the job on the target under the pointer', () => {
  const { controller, holdPointer } = startDrag();

  holdPointer(130);

  expect(controller.finishDrag()).toEqual({ workOrder, targetId: 'b' });
});

it('ignores a target that is scrolled out of view', () => {
  const { controller, holdPointer } = startDrag();

  holdPointer(250);

  expect(controller.finishDrag()).toBeNull();
});

it('plays feedback on lifting, and once for each target entered', () => {
  const { playFeedback, holdPointer } = startDrag();

  [140, 130, 60].forEach(holdPointer);

  expect(playFeedback.mock.calls.flat()).toEqual(['impact', 'selection', 'selection']);
});

it('scrolls to the last target while the pointer rests at the bottom edge', () => {
  const { controller, scroll, holdPointer } = startDrag();

  holdPointer(195);

  expect([scroll.offset, controller.store.getState().targetId]).toEqual([100, 'c']);
});

it('scrolls back at the top edge', () => {
  const { scroll, holdPointer } = startDrag();

  [195, 5].forEach(holdPointer);

  expect(scroll.offset).toBe(0);
});

it('stops scrolling after the drop', () => {
  const { controller, scroll, holdPointer } = startDrag();

  controller.finishDrag();
  holdPointer(195);

  expect(scroll.offset).toBe(0);
});

it('refuses a second drag during the first', () => {
  expect(startDrag().controller.startDrag(buildWorkOrder(), { x: 0, y: 0 })).toBe(false);
});
