import { screen, waitFor } from '@testing-library/react-native';
import {
  fillField,
  openTab,
  pressControl,
  renderApp,
  setOnline,
} from '../../../../dev/testing/appDriver';
import {
  createUpiBuilding,
  listClaims,
  submitClaim,
  TEST_UPI_ID,
} from '../../../../dev/testing/testClaims';
import { setUpTestServer } from '../../../../dev/testing/testServer';
import { createAdmin, recordPayment } from '../../../../dev/testing/testUsers';

const server = setUpTestServer();

/** Submits one claim of ₹1,000 per ref, and selects them all as the admin. */
async function selectNewClaims(refs: string[]) {
  const building = await createUpiBuilding(server);
  for (const ref of refs) {
    await submitClaim(building, { amount: 100_000, ref });
  }
  await renderApp(building.admin.device);
  await pressControl('Claims to confirm');
  await pressControl('Select all');
  return building;
}

async function saveUpiId(upiId: string) {
  await renderApp((await createAdmin(server)).device);
  await pressControl("Set the building's UPI ID");
  await fillField("Building's UPI ID", upiId);
  await pressControl('Save');
}

describe('Claims', () => {
  it('confirms every claim in three taps', async () => {
    await selectNewClaims(['UTR1', 'UTR2']);

    await pressControl('Confirm');

    expect(await screen.findByText('2 claims confirmed for ₹2,000.00')).toBeOnTheScreen();
    expect(await screen.findByText('No claims to confirm')).toBeOnTheScreen();
  });

  it.each([
    { labels: ['Confirm'], message: /^1 claim confirmed/ },
    { labels: ['Reject', 'Wrong amount', 'Reject claim'], message: /^Claim rejected/ },
  ])('reports $labels.0 once the list has refetched', async ({ labels, message }) => {
    const { network } = (await selectNewClaims(['UTR1'])).admin.device;
    network.injectFault('hold', /GET \/claims/);
    network.requestLog.length = 0;
    for (const label of labels) {
      await pressControl(label);
    }
    await waitFor(() => expect(network.requestLog).toContain('GET /claims/pending'));
    expect(screen.queryByText(message)).toBeNull();

    network.clearFault();

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it('lists a refused claim with its reason and keeps it pending', async () => {
    await selectNewClaims(['UTR1', 'UTR1']);

    await pressControl('Confirm');
    await pressControl('Confirm anyway');
    await screen.findByText('Its reference is already on a payment of this flat.');
    await pressControl('Done');

    expect(await screen.findByText('This reference is already recorded')).toBeOnTheScreen();
  });

  it('asks before confirming a claim whose money was recorded with another ref', async () => {
    const building = await createUpiBuilding(server);
    await submitClaim(building, { ref: 'UTR1' });
    await recordPayment(building.admin, { ref: 'UTR7' });
    await renderApp(building.admin.device);
    await pressControl('Claims to confirm');
    await pressControl('May already be recorded as receipt 1');

    await pressControl('Confirm');

    expect(await screen.findByText(/^The money from A-101 may already be/)).toBeOnTheScreen();
    expect(await listClaims(building)).toMatchObject([{ state: 'pending' }]);
  });

  it('lists a rejected claim under Past with its reason', async () => {
    await selectNewClaims(['UTR1']);
    await pressControl('Reject');
    await pressControl('Wrong amount');

    await pressControl('Reject claim');
    await pressControl('Past', 'radio');

    expect(await screen.findByText('Rejected')).toBeOnTheScreen();
    expect(screen.getByText('Wrong amount')).toBeOnTheScreen();
  });

  it('says which claims were rejected when one was withdrawn meanwhile', async () => {
    const building = await selectNewClaims(['UTR1', 'UTR2']);
    const { api, query } = building.owner;
    await pressControl('Reject');
    const [claim] = await listClaims(building);
    await api.withdrawClaim({ query, path: { id: claim!.id } });

    await pressControl('Reject 2 claims');

    expect(await screen.findByText('1 of 2 rejected')).toBeOnTheScreen();
    expect(screen.getByText('Rejected')).toBeOnTheScreen();
    expect(screen.getByText('Skipped')).toBeOnTheScreen();
    expect(screen.getByText('This claim was withdrawn.')).toBeOnTheScreen();
  });

  it('disables confirming offline', async () => {
    const { admin } = await selectNewClaims(['UTR1']);

    await setOnline(admin.device, false);

    expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
  });
});

describe('UPI ID', () => {
  it('saves a trimmed ID', async () => {
    await saveUpiId(' meadows@bank ');

    expect(await screen.findByText('Residents now pay to meadows@bank')).toBeOnTheScreen();
  });

  it('removes the ID after a confirmation', async () => {
    await renderApp((await createUpiBuilding(server)).admin.device);
    await openTab('More');
    await pressControl('Settings');
    await pressControl(TEST_UPI_ID);

    await pressControl('Remove UPI ID');
    await screen.findByText('Remove the UPI ID?');
    await pressControl('Remove UPI ID');

    expect(await screen.findByText('UPI ID removed')).toBeOnTheScreen();
  });

  it('refuses an ID without a provider', async () => {
    await saveUpiId('meadows');

    expect(await screen.findByText('Enter a UPI ID like name@bank.')).toBeOnTheScreen();
  });
});
