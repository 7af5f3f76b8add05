import { screen } from '@testing-library/react-native';
import { defineFeature, loadFeature } from 'jest-cucumber';
import { fillField, openTab, pressControl, renderApp } from '../../dev/testing/appDriver';
import { createTestDevice } from '../../dev/testing/createTestDevice';
import { readSmsCode, setUpTestServer } from '../../dev/testing/testServer';

const server = setUpTestServer();

defineFeature(loadFeature(`${__dirname}/01-new-building.feature`), test => {
  test('An admin creates a building on a new install', ({ given, when, and, then }) => {
    given('a new install', () => renderApp(createTestDevice(server)));

    when('an admin signs in with a phone code', async () => {
      await fillField('Mobile number', '98765 43210');
      await pressControl('Send code');
      await screen.findByText('Enter the code');
      await fillField('6-digit code', await readSmsCode(server, '+919876543210'));
    });

    and('creates a building with 2 blocks and 4 flats each', async () => {
      await pressControl('Create building');
      await fillField('Building name', 'Green Meadows');
      await fillField('Monthly due per flat', '2,000');
      await pressControl('Continue');
      await fillField('Blocks or towers', 'A, B');
      await fillField('Floors', '2');
      await fillField('Flats per floor', '2');
      await pressControl('Continue');
      await pressControl('Create building');
      await fillField('Your name', 'Anita Rao');
      await pressControl('Continue');
    });

    then('Collections shows 8 flats, all pending', async () => {
      await openTab('Collections');

      expect(await screen.findAllByText(/^[AB]-\d+$/)).toHaveLength(8);
      expect(screen.getAllByText('Pending')).toHaveLength(8);
    });
  });
});
