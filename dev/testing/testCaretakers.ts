import { screen } from '@testing-library/react-native';
import { renderApp } from './appDriver';
import type { TestServer } from './startTestServer';
import { createAdmin, createMember, type TestAdmin } from './testUsers';

export type StaffedBuilding = Awaited<ReturnType<typeof createStaffedBuilding>>;

/** A building of `createAdmin` with a caretaker named Ramesh, who owns `device`. */
export async function createStaffedBuilding(
  server: TestServer,
  overrides?: Parameters<typeof createAdmin>[1],
) {
  const admin = await createAdmin(server, overrides);
  const caretaker = await createMember(server, admin, {
    name: 'Ramesh',
    role: 'caretaker',
    flatId: undefined,
  });
  return { admin, caretaker, device: caretaker.device };
}

/** Resolves when Home shows the meter progress of three flats, which follows the first snapshot. */
export async function openCaretakerHome(building: StaffedBuilding) {
  await renderApp(building.device);
  await screen.findByText(/^\d \/ 3$/);
  return building;
}

export async function listTickedJobs({ api, query }: TestAdmin, date = '2027-01-12') {
  const { data } = await api.listJobTicks({ query: { ...query, date } });
  return data.items.map(tick => tick.job);
}
