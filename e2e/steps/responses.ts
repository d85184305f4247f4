import type { Page, Route } from '@playwright/test';

/** Answers the app's requests for `pathname` with a response that the dev server never sends. */
export async function stubResponse(
  page: Page,
  pathname: string,
  response: Parameters<Route['fulfill']>[0],
): Promise<void> {
  await page.route(
    (url) => url.pathname === pathname,
    (route) => route.fulfill({ ...response, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
}
