import { getButton } from '../steps/navigation';
import { test } from '../support/screenshotTest';

const LAST_PORTLET_TITLES = [
  ['supervisor', 'Mean time to repair'],
  ['clerk', 'Counts to review'],
  ['auditor', 'Missing assets'],
] as const;

for (const [role, title] of LAST_PORTLET_TITLES) {
  test(`the ${role}'s Start Center`, async ({ page, signIn, capture }) => {
    await signIn(role);
    await getButton(page, 'Not now').click();
    await page.getByText(title).waitFor();
    await capture(role);

    await page.getByText(title).evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await capture(`${role}-scrolled`);
  });
}

test('the work behind a KPI', async ({ page, signIn, queryDatabase, capture }) => {
  await queryDatabase(
    "update start_center_portlets set target = 2 where source = 'meanTimeToRepair'",
  );
  await signIn('supervisor');
  await getButton(page, /^Mean time to repair/).evaluate((element) =>
    element.scrollIntoView({ block: 'center' }),
  );
  await capture('kpi-missed-target');

  await getButton(page, /^Mean time to repair/).click();
  await page.getByRole('list', { name: 'Mean time to repair' }).waitFor();
  await capture('kpi-list');
});
