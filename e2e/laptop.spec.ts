import { getButton, openTab } from './steps/navigation';
import { getWorkOrderList, openWorkOrder } from './steps/workOrders';
import { expect, test } from './support/test';
import { VARIANTS } from './support/variants';

const LANDSCAPE = VARIANTS.tablet.viewport;
const PORTRAIT = { width: LANDSCAPE.height, height: LANDSCAPE.width };
/** An Enter that follows the text at once counts as the end of a scan. */
const ENTER_DELAY_MS = 150;

test.beforeEach(async ({ page, signIn }) => {
  await page.setViewportSize(LANDSCAPE);
  await signIn('technician');
});

test('rotation keeps the search, the open work order, its tab and typed text', async ({ page }) => {
  const laborTab = page.getByRole('tab', { name: 'Labor' });
  await openWorkOrder(page, 'WO-1042');
  await laborTab.click();

  await page.setViewportSize(PORTRAIT);
  await expect(getWorkOrderList(page)).toBeHidden();
  await getButton(page, 'Log labor').click();
  await page.getByLabel('Hours').fill('1.5');
  await page.setViewportSize(LANDSCAPE);
  await page.getByRole('tab', { name: 'Home' }).waitFor();

  await expect(page.getByLabel('Hours')).toHaveValue('1.5');
  await getButton(page, 'Save labor').click();
  await expect(laborTab).toHaveAttribute('aria-selected', 'true');
  await expect(page.getByRole('searchbox')).toHaveValue('WO-1042');
});

test('a phone held sideways scrolls the heading of a work order away', async ({ page }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await openWorkOrder(page, 'WO-1042');

  await getButton(page, 'Follow-up').scrollIntoViewIfNeeded();

  await expect(page.getByRole('heading', { name: 'Replace mechanical seal' })).toBeAttached();
  await expect(page.getByRole('heading', { name: 'Replace mechanical seal' })).not.toBeInViewport();
});

test('the keyboard moves a visible focus, opens a sheet and closes it', async ({ page }) => {
  const scanButton = getButton(page, 'Scan a code');
  await openTab(page, 'Work');
  await page.getByRole('searchbox').focus();

  await page.keyboard.press('Tab');
  await expect(scanButton).toHaveCSS('outline-width', '3px');

  await page.keyboard.press('Enter');
  await expect(getButton(page, 'Close')).toBeFocused();

  await page.keyboard.press('Escape');
  await expect(page.getByRole('heading', { name: 'Scan a code' })).toBeHidden();
});

test('Enter saves a form', async ({ page, queryDatabase }) => {
  await openWorkOrder(page, 'WO-1042');
  await getButton(page, 'Add labor').click();
  await page.getByLabel('Hours').fill('1.37');
  await page.waitForTimeout(ENTER_DELAY_MS);

  await page.keyboard.press('Enter');

  await page.getByRole('tab', { name: 'Main' }).waitFor();
  expect(await queryDatabase('select 1 from labor_entries where hours = $1', [1.37])).toHaveLength(
    1,
  );
});
