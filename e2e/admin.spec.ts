import { expect, test } from './support/fixtures';

test.use({ hasDemoData: false });

test('an admin signs in, creates a building and collects dues', async ({ app }) => {
  const { page } = app;

  await test.step('sign in and create 2 blocks of 4 flats', async () => {
    await app.signIn('9876543210');
    await app.pressControl('Create building');
    await app.fillField('Building name', 'Green Meadows');
    await app.fillField('Monthly due per flat', '2,000');
    await app.pressControl('Continue');
    await app.fillField('Blocks or towers', 'A, B');
    await app.fillField('Floors', '2');
    await app.fillField('Flats per floor', '2');
    await app.pressControl('Continue');
    await app.pressControl('Create building');
    await app.fillField('Your name', 'Anita Rao');
    await app.pressControl('Continue');
    await app.openTab('Collections');

    await expect(page.getByRole('button', { name: /Pending$/ })).toHaveCount(8);
  });

  await test.step('quick collect 3 flats by cash', async () => {
    for (const flatLabel of ['A-101', 'A-102', 'B-201']) {
      await app.pressControl(`Select ${flatLabel}`, 'checkbox');
    }
    await app.pressControl('Quick collect');
    await app.pressControl('Cash', 'radio');
    await app.pressControl('Record ₹6,000.00');

    await expect(page.getByRole('button', { name: /Cash, 12 Jan.*Paid$/ })).toHaveCount(3);
  });

  await test.step('read the audit entry of each payment after a restart', async () => {
    await page.reload();
    for (const flatLabel of ['A-101', 'A-102', 'B-201']) {
      await app.pressControl(flatLabel);
      await expect(app.getText('Anita Rao added this')).toBeVisible();
      await app.goBack();
    }
  });
});

test('a wide window shows the demo logins and the latest SMS code beside the app', async ({
  app,
}) => {
  await app.page.setViewportSize({ width: 1280, height: 900 });

  const code = await app.requestSmsCode('9876543210');

  await expect(app.page.getByRole('complementary')).toContainText(code);
  await expect(app.page.getByRole('complementary')).toContainText('+91 90000 00101');
  expect(await app.page.getByRole('main').boundingBox()).toMatchObject({ width: 390, height: 844 });
});
