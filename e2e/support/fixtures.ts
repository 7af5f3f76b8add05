import { test as baseTest, expect, type BrowserContext } from '@playwright/test';
import { startTestServer, TEST_NOW, type TestServer } from '../../dev/testing/startTestServer';
import type { Language } from '../../src/shared/infrastructure/api/generated';
import { PreviewPage } from './PreviewPage';

export interface PreviewOptions {
  language: Language;
  /** The phone's text size setting, where 2 is 200%. */
  fontScale: number;
  hasDemoData: boolean;
}

interface PreviewFixtures {
  server: TestServer;
  app: PreviewPage;
  /** Opens the app with separate storage on the same server, as another user's phone. */
  openSecondApp: () => Promise<PreviewPage>;
}

/** Playwright passes a request to the context twice if the page's last route is removed meanwhile. */
function ignoreRepeatedHandling(error: Error) {
  if (!error.message.includes('Route is already handled')) {
    throw error;
  }
}

export function routeApiRequests(context: BrowserContext, server: TestServer) {
  const apiUrl = `${process.env.PREVIEW_URL}api`;
  return context.route(`${apiUrl}/**`, route =>
    route
      .continue({ url: route.request().url().replace(apiUrl, server.url) })
      .catch(ignoreRepeatedHandling),
  );
}

async function openPreview(
  context: BrowserContext,
  server: TestServer,
  { language, fontScale }: Omit<PreviewOptions, 'hasDemoData'>,
) {
  await routeApiRequests(context, server);
  await context.clock.setSystemTime(TEST_NOW);
  await context.addInitScript(value => localStorage.setItem('storage:language', value), language);

  const page = await context.newPage();
  await page.goto(`${process.env.PREVIEW_URL}?fontScale=${fontScale}`);
  return new PreviewPage(page, server, language);
}

/** Gives each test its own server and database. An uncaught error in the page fails the test. */
export const test = baseTest.extend<PreviewOptions & PreviewFixtures>({
  language: ['en', { option: true }],
  fontScale: [1, { option: true }],
  hasDemoData: [true, { option: true }],

  server: async ({ hasDemoData }, runTest) => {
    const server = await startTestServer({ hasDemoData });
    await runTest(server);
    await server.stopServer();
  },

  app: async ({ context, server, language, fontScale }, runTest) => {
    const app = await openPreview(context, server, { language, fontScale });
    await runTest(app);
    expect(await app.page.pageErrors()).toEqual([]);
  },

  openSecondApp: async ({ browser, server, language, fontScale }, runTest) => {
    const context = await browser.newContext();
    await runTest(() => openPreview(context, server, { language, fontScale }));
    await context.close();
  },
});

export { expect };
