import { screen } from '@testing-library/react-native';
import { defineFeature, loadFeature } from 'jest-cucumber';
import { fillField, openTab, pressControl, renderApp } from '../../dev/testing/appDriver';
import { setUpTestServer } from '../../dev/testing/testServer';
import { createAdmin, createSignedInUser } from '../../dev/testing/testUsers';

const server = setUpTestServer();

async function submitJoinCode(code: string) {
  await fillField('Join code', code);
  await pressControl('Join');
}

defineFeature(loadFeature(`${__dirname}/10-used-code.feature`), test => {
  test('An owner enters their join code a second time', ({ given, when, then }) => {
    let code: string;

    given('an owner has joined with their code', async () => {
      const { api, query, flats } = await createAdmin(server);
      const owner = await createSignedInUser(server, 'Meera Nair');
      const { data } = await api.createJoinCode({
        query,
        body: { role: 'owner', flatId: flats[0]!.id, phone: owner.phone },
      });
      code = data.code;

      await renderApp(owner.device);
      await submitJoinCode(code);

      expect(await screen.findByText('You joined Green Meadows')).toBeOnTheScreen();
    });

    when('they enter the same code again', async () => {
      await openTab('More');
      await pressControl('Switch building');
      await pressControl('Join with a code');
      await submitJoinCode(code);
    });

    then(/^the app shows "(.+)"$/, async (expectedText: string) => {
      expect(await screen.findByText(expectedText, { exact: false })).toBeOnTheScreen();
    });
  });
});
