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
