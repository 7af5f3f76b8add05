import type { PreviewPage } from './PreviewPage';

/** Answers the next write to `url` with a version conflict. */
export function refuseNextWrite(app: PreviewPage, url: RegExp) {
  const json = { code: 'version_conflict', message: 'The record has a later version' };
  let hasRefused = false;

  return app.page.route(url, route => {
    if (hasRefused || route.request().method() === 'GET') {
      return route.fallback();
    }
    hasRefused = true;
    return route.fulfill({ status: 409, json });
  });
}
