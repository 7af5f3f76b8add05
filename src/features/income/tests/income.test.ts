import { screen } from '@testing-library/react-native';
import { fillField, openTab, pressControl, renderApp } from '../../../../dev/testing/appDriver';
import { setUpTestServer } from '../../../../dev/testing/testServer';
import { createAdmin } from '../../../../dev/testing/testUsers';

const server = setUpTestServer();

async function addInterest() {
  const admin = await createAdmin(server);
  await renderApp(admin.device);
  await openTab('More');
  await pressControl('Other income');
  await pressControl('Add income');
  await fillField('Amount', '2314');
  await pressControl('Save');
  await screen.findByText('₹2,314.00');
  return admin;
}

describe('Other income', () => {
  it('adds bank interest to the corpus', async () => {
    const { api, query } = await addInterest();

    expect((await api.getFinances({ query })).data.corpusBalance).toBe(231_400);
  });

  it('shows both values of an edit', async () => {
    await addInterest();

    await pressControl('Bank interest');
    await pressControl('Edit income');
    await pressControl('Rent', 'radio');
    await pressControl('Save');

    expect(
      await screen.findByLabelText('Source changed from Bank interest to Rent'),
    ).toBeOnTheScreen();
  });

  it('deletes an entry after confirmation', async () => {
    await addInterest();

    await pressControl('Bank interest');
    await pressControl('Delete income');
    await pressControl('Delete income');

    expect(await screen.findByText('No other income yet')).toBeOnTheScreen();
  });
});
