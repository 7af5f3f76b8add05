import { screen } from '@testing-library/react-native';
import { fillField, pressControl } from '../../../../dev/testing/appDriver';
import { setUpTestServer } from '../../../../dev/testing/testServer';
import { createAdmin } from '../../../../dev/testing/testUsers';
import {
  createWaterAdmin,
  openWaterBilling,
  postWaterBill,
} from '../../../../dev/testing/testWater';

const server = setUpTestServer();

describe('Edit reading', () => {
  it('opens each missing reading in turn and keeps the typed cost', async () => {
    await openWaterBilling(await createWaterAdmin(server, [null, 30, null]));
    await fillField('Tanker cost', '4000');

    await pressControl('Add reading: A-101');
    await fillField('December reading', '110.5');
    await pressControl('Save and open C-101');
    await screen.findByRole('heading', { name: 'C-101 meter' });
    await fillField('December reading', '101');
    await pressControl('Save');

    expect(await screen.findByText('1 unit')).toBeOnTheScreen();
    expect(screen.getByText('10.5 units')).toBeOnTheScreen();
    expect(screen.getByLabelText('Tanker cost')).toHaveDisplayValue('4000');
  });

  it('refuses a lower reading until the meter is marked as replaced', async () => {
    await openWaterBilling(await createWaterAdmin(server, [-85, 30]));
    await pressControl('Fix: A-101');
    await fillField('November reading', '950');
    await pressControl('Save');
    expect(await screen.findByText(/lower than the reading before it, 950/)).toBeOnTheScreen();

    await pressControl('Meter was replaced', 'switch');
    await fillField("Old meter's final reading", '960');
    await fillField("New meter's first reading", '0');
    await pressControl('Save');

    expect(await screen.findByText('25 units')).toBeOnTheScreen();
  });

  it('clears the error of a lower reading when the meter is marked as replaced', async () => {
    await openWaterBilling(await createWaterAdmin(server, [-85, 30]));
    await pressControl('Fix: A-101');
    await pressControl('Save');
    await screen.findByText(/lower than the reading before it/);

    await pressControl('Meter was replaced', 'switch');

    expect(screen.queryByText(/lower than the reading before it/)).not.toBeOnTheScreen();
  });

  it('ignores the replacement fields once they are switched off', async () => {
    await openWaterBilling(await createWaterAdmin(server, [-85, 30]));
    await pressControl('Fix: A-101');
    await pressControl('Meter was replaced', 'switch');
    await pressControl('Save');

    await pressControl('Meter was replaced', 'switch');
    await fillField('December reading', '115');
    await pressControl('Save');

    expect(await screen.findByText('15 units')).toBeOnTheScreen();
  });

  it('saves a baseline alone, but not an empty form', async () => {
    await openWaterBilling(await createAdmin(server));
    await pressControl('Add reading: B-101');
    await pressControl('Save');
    expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();

    await fillField('December reading', '412');
    await pressControl('Save');

    expect(await screen.findByText('Last month 412')).toBeOnTheScreen();
  });

  it("corrects a baseline before the month's reading is taken", async () => {
    await openWaterBilling(await createWaterAdmin(server, [10, null]));
    await pressControl('Add reading: B-101');
    await pressControl('Save');
    expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();

    await fillField('November reading', '412');
    await pressControl('Save');

    expect(await screen.findByText('Last month 412')).toBeOnTheScreen();
  });

  it('keeps a reading that changed while the baseline was being edited', async () => {
    const admin = await createWaterAdmin(server);
    await openWaterBilling(admin);
    await pressControl(/A-101/);
    await admin.api.correctReading({
      query: admin.query,
      body: { flatId: admin.flats[0]!.id, month: '2026-12', reading: 112 },
    });

    await fillField('November reading', '90');
    await pressControl('Save');

    expect(await screen.findByText('90 → 112')).toBeOnTheScreen();
  });

  it.each([
    ['December', 'Last month 100'],
    ['November', 'This month 110'],
  ])('removes the %s reading after a confirmation', async (monthName, expectedText) => {
    await openWaterBilling(await createWaterAdmin(server));
    await pressControl(/A-101/);

    await pressControl(`Remove ${monthName} reading`);
    await pressControl('Remove reading');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('does not let a billed baseline be edited', async () => {
    const admin = await createWaterAdmin(server);
    await postWaterBill(admin);
    await openWaterBilling(admin);

    await pressControl('Add reading: B-101');

    expect(await screen.findByLabelText('December reading')).toHaveProp('readOnly', true);
    expect(screen.queryByText('Remove December reading')).not.toBeOnTheScreen();
  });

  it('marks a possible leak', async () => {
    const admin = await createWaterAdmin(server);
    await postWaterBill(admin);
    await openWaterBilling(admin);

    await pressControl('Add reading: B-101');
    await fillField('January reading', '191');
    await pressControl('Save');

    expect(await screen.findByText('Possible leak')).toBeOnTheScreen();
  });
});
