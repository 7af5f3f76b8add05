import { screen } from '@testing-library/react-native';
import { defineFeature, loadFeature } from 'jest-cucumber';
import { openTab, pressControl, restartApp, setOnline } from '../../dev/testing/appDriver';
import {
  createStaffedBuilding,
  listTickedJobs,
  openCaretakerHome,
  type StaffedBuilding,
} from '../../dev/testing/testCaretakers';
import { setUpTestServer } from '../../dev/testing/testServer';

const server = setUpTestServer();

defineFeature(loadFeature(`${__dirname}/09-offline-sync.feature`), test => {
  test('A tick made offline reaches the admin', ({ given, when, then }) => {
    let building: StaffedBuilding;

    given('the caretaker ticks sweeping while offline', async () => {
      building = await openCaretakerHome(await createStaffedBuilding(server));
      await setOnline(building.device, false);
      await pressControl(/Jobs/);
      await pressControl('Sweeping', 'checkbox');

      expect(await screen.findByText('Saved on this phone')).toBeOnTheScreen();
      expect(await listTickedJobs(building.admin)).toEqual([]);
    });

    when('the phone reconnects', async () => {
      await setOnline(building.device, true);
      await screen.findByText('Everything is sent');
    });

    then('the tick appears on the admin side', async () => {
      await restartApp(building.admin.device);
      await openTab('More');
      await pressControl('Caretaker');

      expect(await screen.findByText(/^Ramesh · 9:4\d am$/)).toBeOnTheScreen();
      expect(await listTickedJobs(building.admin)).toEqual(['sweeping']);
    });
  });
});
