import type { Locator } from '@playwright/test';

import { getButton, openTab } from './steps/navigation';
import { getWorkOrderList } from './steps/workOrders';
import { expect, test } from './support/test';

/**
 * Scrolls down (`direction` 1) or up (-1) until `rowCount` rows have been in view, or for 35 s.
 * Returns their numbers in that order.
 */
function collectWonums(list: Locator, rowCount: number, direction: 1 | -1): Promise<string[]> {
  return list.evaluate(
    async (element, { rowCount, direction }) => {
      const wonums = new Set<string>();
      const viewport = element.getBoundingClientRect();
      const deadline = Date.now() + 35_000;
      const edge = direction === 1 ? 'top' : 'bottom';
      const oppositeEdge = direction === 1 ? 'bottom' : 'top';
      const maxGapPixels = 40;
      while (Date.now() < deadline) {
        await new Promise((resolve) => requestAnimationFrame(() => requestIdleCallback(resolve)));
        const visibleRows = [...element.querySelectorAll<HTMLElement>('[role=button]')]
          .map((row) => ({
            wonum: /^WO-\d+/.exec(row.innerText)?.[0],
            box: row.getBoundingClientRect(),
          }))
          .filter(({ box }) => box.bottom > viewport.top && box.top < viewport.bottom)
          .sort((first, second) => (first.box.top - second.box.top) * direction);
        // At this speed FlashList renders ahead, and can mount any row in view a frame late.
        const hasGap = visibleRows.some(({ box }, index) => {
          const expectedEdge = visibleRows[index - 1]?.box[oppositeEdge] ?? viewport[edge];
          return (box[edge] - expectedEdge) * direction > maxGapPixels;
        });
        if (hasGap) continue;

        for (const { wonum } of visibleRows) if (wonum) wonums.add(wonum);
        if (wonums.size >= rowCount) break;

        // Each step keeps the leading row in view, so only a jump of the list can skip a row.
        const distance = Math.abs((visibleRows.at(-1)?.box ?? viewport)[edge] - viewport[edge]);
        element.scrollBy(0, Math.max(1, distance) * direction);
      }
      return [...wonums];
    },
    { rowCount, direction },
  );
}

const START_CENTERS = [
  {
    role: 'technician',
    portletTitles: ['Planned work on time', 'Up next'],
    tile: 'Overdue',
    modules: ['Work orders', 'Inventory', 'Routes', 'Assets', 'Map', 'Requisitions', 'Reports'],
  },
  {
    role: 'clerk',
    portletTitles: ['My requisitions', 'Running low', 'Counts to review'],
    tile: 'Drafts',
    modules: ['Inventory', 'Counts', 'Requisitions', 'Purchase orders', 'Reports'],
  },
  {
    role: 'auditor',
    portletTitles: ['Locations due', 'Missing assets'],
    tile: 'Missing',
    modules: ['Audits', 'Assets', 'Map', 'Reports'],
  },
  {
    role: 'supervisor',
    portletTitles: [
      'Backlog by priority',
      'Planned work on time',
      'Mean time to repair',
      'Waiting for approval',
      'Unassigned work',
    ],
    tile: 'Purchase orders',
    modules: [
      'Work orders',
      'Assignments',
      'Inventory',
      'Counts',
      'Routes',
      'Audits',
      'Assets',
      'Map',
      'Requisitions',
      'Purchase orders',
      'Reports',
    ],
  },
] as const;

for (const { role, portletTitles, tile, modules } of START_CENTERS) {
  test(`acceptance check 1: a fresh install shows the ${role}'s portlets and only their modules`, async ({
    page,
    signIn,
  }) => {
    await signIn(role);

    for (const title of portletTitles)
      await expect(page.getByText(title, { exact: true })).toBeVisible();
    await expect(page.getByLabel('Modules').getByRole('button')).toHaveText([...modules]);

    const countTile = getButton(page, new RegExp(`^${tile}: `));
    const expectedRowCount = parseInt(await countTile.innerText(), 10);
    await countTile.click();
    await expect(page.getByRole('list').getByRole('button')).toHaveCount(expectedRowCount);
  });
}

test('acceptance check 2: 300 assigned work orders load in pages of 50', async ({
  page,
  signIn,
}) => {
  await signIn('technician');
  // The Start Center makes its own request for the job in progress.
  await page.getByRole('heading', { name: 'Working now' }).waitFor();
  const pageSizes: Promise<number>[] = [];
  page.on('response', (response) => {
    if (new URL(response.url()).pathname !== '/workorders') return;
    pageSizes.push(response.json().then(({ items }) => items.length));
  });
  await openTab(page, 'Work');

  const wonums = await collectWonums(getWorkOrderList(page), 300, 1);

  expect(wonums).toHaveLength(300);
  expect(await Promise.all(pageSizes)).toEqual([50, 50, 50, 50, 50, 50]);
});

test('scrolling back through dropped pages shows the same rows', async ({ page, signIn }) => {
  await signIn('supervisor');
  await openTab(page, 'Work');
  await getButton(page, 'Status: Open').click();
  await page.getByRole('radio', { name: 'Any status' }).click();
  await page.getByPlaceholder(/^Search \d,\d{3} work orders$/).waitFor();

  const downwardWonums = await collectWonums(getWorkOrderList(page), 620, 1);
  const upwardWonums = await collectWonums(getWorkOrderList(page), downwardWonums.length, -1);

  expect(upwardWonums.reverse()).toEqual(downwardWonums);
});

test('the list keeps its position after Back from a work order', async ({ page, signIn }) => {
  await signIn('technician');
  await openTab(page, 'Work');
  const list = getWorkOrderList(page);
  const row = list.getByText((await collectWonums(list, 70, 1)).at(-2)!);

  await row.click();
  await page.getByRole('tab', { name: 'Main' }).waitFor();
  await getButton(page, 'Back').click();

  await expect(row).toBeInViewport();
});

test('acceptance check 3: without offline data, a cut network brings no offer to go offline', async ({
  page,
  signIn,
  cutNetwork,
}) => {
  await signIn('technician');
  await openTab(page, 'Work');
  // The Start Center has already loaded the first row, WO-1042, which is in progress.
  const row = getWorkOrderList(page).getByText('WO-1038');
  await row.waitFor();

  await cutNetwork();
  await row.click();

  await expect(
    page.getByRole('heading', { name: 'Server unreachable; offline data not prepared' }),
  ).toBeVisible();
  await getButton(page, 'Connection: Online').click();
  await expect(page.getByText('Not prepared', { exact: true })).toBeVisible();
  await expect(page.getByText(/(work|go) offline/i)).toHaveCount(0);
});
