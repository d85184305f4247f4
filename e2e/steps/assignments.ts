import type { Locator, Page } from '@playwright/test';

import { getButton } from './navigation';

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

/** Moves the pointer to the middle of `target`'s width, `heightShare` down from its top. */
export async function movePointer(page: Page, target: Locator, heightShare = 0.5): Promise<void> {
  const box = await target.boundingBox();
  if (!box) throw new Error(`${String(target)} has no bounding box`);
  await page.mouse.move(box.x + box.width / 2, box.y + box.height * heightShare, { steps: 4 });
}

/** Starts to drag the job by its handle. `page.mouse.up()` drops it. */
export async function startJobDrag(page: Page, wonum: string): Promise<void> {
  const handle = page.getByTestId(`drag-handle-${wonum}`);
  await handle.hover();
  await page.mouse.down();
  await movePointer(page, handle, 0);
}
