import { screen } from '@testing-library/react-native';
import { defineFeature, loadFeature } from 'jest-cucumber';
import { openTab, pressControl, renderApp } from '../../dev/testing/appDriver';
import { readSharedFile, readSharedPdfText } from '../../dev/testing/readSharedFile';
import { setUpTestServer } from '../../dev/testing/testServer';
import { createAdmin, type TestAdmin } from '../../dev/testing/testUsers';

const server = setUpTestServer();

defineFeature(loadFeature(`${__dirname}/12-block-report.feature`), test => {
  test('An admin shares the monthly report of one block', ({ given, when, then, and }) => {
    let admin: TestAdmin;

    given('a building with flats in Block A and Block B', async () => {
      admin = await createAdmin(server);
      await renderApp(admin.device);
    });

    when('the admin shares the monthly report for Block A', async () => {
      await openTab('More');
      await pressControl('Reports');
      await pressControl('Block A', 'radio');
      await screen.findByText('0 of 2 flats paid');
      await pressControl('Share PDF');
    });

    then('the PDF opens in the share sheet', async () => {
      expect(await readSharedFile(admin.device)).toMatchObject({
        name: 'Green-Meadows-A-Report-2027-01.pdf',
        type: 'application/pdf',
      });
    });

    and('it lists only Block A flats', async () => {
      const text = await readSharedPdfText(admin.device);

      expect(text.match(/[AB]-\d+/g)).toEqual(['A-101', 'A-102']);
    });
  });
});
