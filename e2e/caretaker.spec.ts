import type { Page } from '@playwright/test';
import { TEST_PHOTO_PATH } from '../dev/testing/testFiles';
import { expect, test } from './support/fixtures';

async function countTaps(page: Page, performTask: () => Promise<void>) {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    document.addEventListener('pointerdown', () => (state.tapCount += 1), true);
    return state;
  });
  await performTask();
  return (await counter.jsonValue()).tapCount;
}

/** Returns the text of each visible target under 56 points and each visible text under 18. */
function listUndersizedElements(page: Page) {
  return page.locator('#app *').evaluateAll(elements =>
    elements
      .filter(element => element.checkVisibility())
      .filter(element => {
        const { width, height } = element.getBoundingClientRect();
        const isTarget = element.matches('[role=button], [role=radio], [role=checkbox]');
        const hasText = element.firstChild?.nodeType === Node.TEXT_NODE;
        return (
          (isTarget && Math.min(width, height) < 56) ||
          (hasText && parseFloat(getComputedStyle(element).fontSize) < 18)
        );
      })
      .map(element => element.ariaLabel ?? element.textContent),
  );
}

test("a caretaker's offline round reaches the admin", async ({ app, context, openSecondApp }) => {
  await app.openDemoBuilding('caretaker');
  await expect(app.getText('0 / 40')).toBeVisible();
  await context.setOffline(true);

  const jobTapCount = await countTaps(app.page, async () => {
    await app.pressControl('Jobs');
    await app.pressControl('Dustbins', 'checkbox');
    await expect(app.getControl('Dustbins', 'checkbox')).toBeChecked();
  });
  await app.goBack();

  const deliveryTapCount = await countTaps(app.page, async () => {
    await app.pressControl('Visitors');
    await app.pressControl('B-204');
    await app.pressControl('Delivery', 'radio');
    await app.pressControl('Save');
    await expect(app.getControl('New visitor')).toBeVisible();
  });
  await app.goBack();
  await app.goBack();
  expect({ jobTapCount, deliveryTapCount }).toEqual({ jobTapCount: 2, deliveryTapCount: 4 });

  await app.pressControl('Problem');
  await app.pickFile('Take photo', TEST_PHOTO_PATH);
  await app.pressControl('Send');
  await expect(app.getControl('Saved on this phone')).toContainText('3');

  await context.setOffline(false);
  await expect(app.getControl('Everything is sent')).toBeVisible();

  const adminApp = await openSecondApp();
  await adminApp.openDemoBuilding('admin');
  await adminApp.openTab('More');
  await adminApp.pressControl('Caretaker');
  await expect(adminApp.getControl('12 Jan: 3 of 5 jobs done', 'radio')).toBeVisible();
  await adminApp.pressControl('Visitors', 'radio');
  await expect(adminApp.getText('B-204')).toBeVisible();
});

test('caretaker screens have targets of 56 and text of 18 or more', async ({ app }) => {
  await app.openDemoBuilding('caretaker');
  const tourLabels = [
    ['Jobs', 'Back'],
    ['Visitors', 'A-101', 'Back', 'Came today', 'Back', 'Back'],
    ['Meter', 'A-101', 'Back', 'Back'],
    ['Problem', 'My reports', 'Everything is sent'],
  ].flat();

  for (const label of tourLabels) {
    await app.pressControl(label);
    expect(await listUndersizedElements(app.page), `After pressing ${label}`).toEqual([]);
  }
});

test("a reading warning gives Save's colour to correction, not confirmation", async ({ app }) => {
  const getColor = (label: string) =>
    app.getControl(label).evaluate(element => getComputedStyle(element).backgroundColor);
  await app.openDemoBuilding('caretaker');
  for (const label of ['Meter', 'A-101', '7']) {
    await app.pressControl(label);
  }
  await expect(app.getControl('Save')).toBeEnabled();
  const primaryColor = await getColor('Save');

  await app.pressControl('Save');

  expect(await getColor('Change it')).toBe(primaryColor);
  expect(await getColor('It is correct')).not.toBe(primaryColor);
});
