import type { Page, Route } from '@playwright/test';

/** Replaces the handling of the API paths that match, and returns a function that restores it. */
async function interceptRequests(page: Page, path: RegExp, handleRoute: (route: Route) => void) {
  const isMatch = (url: URL) => path.test(url.pathname);
  await page.route(isMatch, handleRoute);
  return () => page.unroute(isMatch, handleRoute);
}

export function stallRequests(page: Page, path: RegExp) {
  return interceptRequests(page, path, () => {});
}

export function failRequests(page: Page, path: RegExp) {
  return interceptRequests(page, path, (route) => route.abort());
}

/** Lets the server process each request, and drops its response. */
export function dropResponses(page: Page, path: RegExp) {
  return interceptRequests(page, path, async (route) => {
    await route.fetch();
    await route.abort();
  });
}
