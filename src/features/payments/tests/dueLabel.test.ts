import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../../dev/testing/appDriver';
import { setUpTestServer } from '../../../../dev/testing/testServer';
import { createMember } from '../../../../dev/testing/testUsers';
import { createWaterAdmin, postWaterBill } from '../../../../dev/testing/testWater';

const server = setUpTestServer();

describe('A water due', () => {
  it('is labelled with its month of use and its units', async () => {
    const admin = await createWaterAdmin(server, [16, 30]);
    await postWaterBill(admin);

    await renderApp((await createMember(server, admin)).device);

    expect(await screen.findByText('December water, 16 units')).toBeOnTheScreen();
  });
});
