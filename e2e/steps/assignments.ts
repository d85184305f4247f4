import type { Locator, Page } from '@playwright/test';

import { getButton } from './navigation';

const LONG_PRESS_MS = 800;

export function getCrewCard(page: Page, name: string): Locator {
  return page.getByRole('list', { name: 'Crew' }).getByRole('button', { name });
}

export function getUnassignedJob(page: Page, wonum: string): Locator {
  return page.getByRole('list', { name: 'Unassigned' }).getByRole('button', { name: wonum });
}

/** Opens the assignment manager from the Start Center. */
export async function openAssignments(page: Page): Promise<void> {
  await getButton(page, 'Assignments').click();
  await getCrewCard(page, 'Dana Okafor').waitFor();
}

/** Returns the point in the middle of `target`'s width, `heightShare` down from its top. */
async function getPoint(target: Locator, heightShare = 0.5): Promise<{ x: number; y: number }> {
  const box = await target.boundingBox();
  if (!box) throw new Error(`${String(target)} has no bounding box`);
  return { x: box.x + box.width / 2, y: box.y + box.height * heightShare };
}

export async function movePointer(
  page: Page,
  target: Locator,
  heightShare?: number,
): Promise<void> {
  const { x, y } = await getPoint(target, heightShare);
  await page.mouse.move(x, y, { steps: 4 });
}

/** Holds a finger on `source`, moves it to `target` and lifts it. */
export async function dragAfterLongPress(
  page: Page,
  source: Locator,
  target: Locator,
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const start = await getPoint(source);
  const end = await getPoint(target);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  await page.waitForTimeout(LONG_PRESS_MS);
  for (const share of [0.2, 0.4, 0.6, 0.8, 1]) {
    const point = {
      x: start.x + (end.x - start.x) * share,
      y: start.y + (end.y - start.y) * share,
    };
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Starts to drag the job by its handle. `page.mouse.up()` drops it. */
export async function startJobDrag(page: Page, wonum: string): Promise<void> {
  const handle = page.getByTestId(`drag-handle-${wonum}`);
  await handle.hover();
  await page.mouse.down();
  await movePointer(page, handle, 0);
}
