import { act, screen } from '@testing-library/react-native';
import { openTab, pressControl, renderApp } from '../../../../dev/testing/appDriver';
import { createStaffedBuilding } from '../../../../dev/testing/testCaretakers';
import { setUpTestServer } from '../../../../dev/testing/testServer';
import { createAdmin, createMember } from '../../../../dev/testing/testUsers';

const server = setUpTestServer();

/** Yesterday the caretaker watered the plants and logged a guest for A-101. */
async function createActivity() {
  const { admin, caretaker } = await createStaffedBuilding(server);
  const owner = await createMember(server, admin);
  const capturedAt = '2027-01-11T07:15:00+05:30';
  await caretaker.api.syncCaretakerItems({
    query: admin.query,
    body: {
      items: [
        { clientId: '1', capturedAt, type: 'tick', job: 'plants' },
        {
          clientId: '2',
          capturedAt,
          type: 'visitor',
          flatId: admin.flats[0]!.id,
          name: 'Suresh',
          purpose: 'guest',
        },
      ],
    },
  });
  return { admin, owner };
}

async function openCaretakerActivity() {
  await renderApp((await createActivity()).admin.device);
  await openTab('More');
  await pressControl('Caretaker');
}

describe('caretaker activity', () => {
  it('shows who did a job, and when, on the chosen day', async () => {
    await openCaretakerActivity();

    await pressControl('11 Jan: 1 of 5 jobs done', 'radio');

    expect(await screen.findByText('Ramesh · 7:15 am')).toBeOnTheScreen();
    expect(screen.getAllByText('Not marked')).toHaveLength(4);
  });

  it('offers an invitation while the building has no caretaker', async () => {
    await renderApp((await createAdmin(server)).device);
    await openTab('More');
    await pressControl('Caretaker');

    await pressControl(/caretaker$/);

    expect(await screen.findByLabelText(/^Caretaker's/)).toBeOnTheScreen();
  });

  it('lists the visitor log', async () => {
    await openCaretakerActivity();

    await pressControl('Visitors', 'radio');

    expect(await screen.findByText('Guest · 11 Jan, 7:15 am')).toBeOnTheScreen();
  });
});

describe('my visitors', () => {
  it("opens from a visitor's notification", async () => {
    const { owner } = await createActivity();
    const [notification] = (await owner.api.listNotifications()).data.items;
    await renderApp(owner.device);

    await act(async () => owner.device.notifier.tappedNotification.setValue(notification!));

    expect(await screen.findByText('Suresh')).toBeOnTheScreen();
  });

  it('is empty for a neighbour', async () => {
    const { admin } = await createActivity();
    await renderApp((await createMember(server, admin, { flatId: admin.flats[1]!.id })).device);

    await openTab('More');
    await pressControl('Visitors');

    expect(await screen.findByText('No visitors yet')).toBeOnTheScreen();
  });
});
