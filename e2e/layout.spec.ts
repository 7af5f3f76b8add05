import { findLayoutFaults } from './support/findLayoutFaults';
import { expect, test } from './support/fixtures';

test.describe('with motion', () => {
  test.use({ contextOptions: { reducedMotion: 'no-preference' } });

  test('Home scrolls clear of the floating button, whose sheet opens a screen', async ({ app }) => {
    await app.openDemoBuilding('admin');
    const floatingButton = app.getControl('Quick actions');
    const lastRow = app.page.getByRole('button', { name: /₹/ }).last();

    await lastRow.evaluate(row => row.scrollIntoView({ block: 'start' }));
    const rowBox = (await lastRow.boundingBox())!;
    expect(rowBox.y + rowBox.height).toBeLessThan((await floatingButton.boundingBox())!.y);

    await floatingButton.click();
    await app.pressControl('Add expense');
    await expect(app.getControl('Amount', 'textbox')).toBeVisible();
    await expect(app.page.getByRole('dialog')).toBeHidden();
  });
});

test.describe('findLayoutFaults', () => {
  const WIDE_TEXT = '<div dir="auto" style="width: 500px">Wide</div>';
  const CASES = [
    ['text wider than the viewport', WIDE_TEXT, ['Overflows']],
    ['wide text in a scroller', `<div style="overflow-x: auto">${WIDE_TEXT}</div>`, []],
    [
      'clipped text',
      '<div style="height: 8px; overflow: hidden"><div dir="auto">Tall</div></div>',
      ['Overflows'],
    ],
    [
      'an ellipsized amount',
      '<div dir="auto" style="width: 40px; overflow: hidden; text-overflow: ellipsis">₹2,500.00</div>',
      ['Amount'],
    ],
    [
      'a wrapped amount',
      '<div dir="auto" style="width: 40px; overflow-wrap: break-word">₹2,500.00</div>',
      ['Amount'],
    ],
    [
      'a split word',
      '<div dir="auto" style="width: 40px; overflow-wrap: break-word">December</div>',
      ['Word'],
    ],
    ['a small control', '<div role="button" style="height: 30px"></div>', ['Touch']],
  ] as const;

  for (const [title, html, expectedFaults] of CASES) {
    test(`${expectedFaults.length > 0 ? 'reports' : 'accepts'} ${title}`, async ({ page }) => {
      await page.setContent(`<main id="app">${html}</main>`);

      const faults = await page.evaluate(findLayoutFaults);

      expect(faults.map(fault => fault.split(' ')[0])).toEqual(expectedFaults);
    });
  }
});

test.describe('at a font scale of 2', () => {
  test.use({ fontScale: 2, hasDemoData: false });

  test('the preview doubles the size of text', async ({ app }) => {
    await expect(app.getText(app.text.auth.phoneLabel)).toHaveCSS('font-size', '28px');
  });
});
