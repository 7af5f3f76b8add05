import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Animated } from 'react-native';
import { fillField, pressControl } from '../../../../dev/testing/appDriver';
import {
  createStaffedBuilding,
  listTickedJobs,
  openCaretakerHome,
} from '../../../../dev/testing/testCaretakers';
import { buildPickedFile } from '../../../../dev/testing/testFiles';
import { setUpTestServer } from '../../../../dev/testing/testServer';
import type { TestAdmin } from '../../../../dev/testing/testUsers';

const server = setUpTestServer();

async function openTile(name: RegExp) {
  const building = await createStaffedBuilding(server);
  const { api, query, flats } = building.admin;
  await api.saveReadings({
    query,
    body: { month: '2026-12', items: [{ flatId: flats[0]!.id, reading: 412 }] },
  });
  await openCaretakerHome(building);
  await pressControl(name);
  return building;
}

async function enterReading(digits: string) {
  for (const digit of digits) {
    await pressControl(digit);
  }
  await pressControl('Save');
}

async function readEveryMeter() {
  await openTile(/Meter/);
  await pressControl('Next: A-101');
  for (const flatLabel of ['A-101', 'A-102', 'B-101']) {
    await screen.findByRole('heading', { name: flatLabel });
    await enterReading('428');
  }
}

function waitForRequests({ api, query }: TestAdmin, expectedRequests: object[]) {
  return waitFor(async () =>
    expect((await api.listRequests({ query })).data.items).toMatchObject(expectedRequests),
  );
}

describe('Jobs', () => {
  it('marks a job done in two taps from Home', async () => {
    const { admin } = await openTile(/Jobs/);
    await pressControl('Plants', 'checkbox');

    await waitFor(async () => expect(await listTickedJobs(admin)).toEqual(['plants']));
  });

  it.each([
    { isMotionReduced: false, expectedCount: 1 },
    { isMotionReduced: true, expectedCount: 0 },
  ])(
    'starts $expectedCount tick animations when reduced motion is $isMotionReduced',
    async ({ isMotionReduced, expectedCount }) => {
      await openTile(/Jobs/);
      jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValue(isMotionReduced);
      const timingSpy = jest.spyOn(Animated, 'timing').mockClear();

      await pressControl('Plants', 'checkbox');
      await screen.findByRole('checkbox', { name: 'Plants', checked: true });
      await screen.findByText('Everything is sent');

      expect(timingSpy).toHaveBeenCalledTimes(expectedCount);
    },
  );

  it('removes a tick after a confirmation', async () => {
    const { admin } = await openTile(/Jobs/);
    await pressControl('Plants', 'checkbox');
    await waitFor(async () => expect(await listTickedJobs(admin)).toEqual(['plants']));

    await pressControl('Plants', 'checkbox');
    await pressControl('Remove tick');

    await waitFor(async () => expect(await listTickedJobs(admin)).toEqual([]));
    expect(screen.getByRole('checkbox', { name: 'Plants' })).not.toBeChecked();
  });
});

describe('Visitors', () => {
  it('logs a delivery in four taps from Home', async () => {
    await openTile(/Visitors/);
    await pressControl('B-101');
    await pressControl('Delivery', 'radio');
    await pressControl('Save');

    expect(await screen.findByText(/^Delivery · 9:4\d am$/)).toBeOnTheScreen();
  });

  it('filters the flats by block', async () => {
    await openTile(/Visitors/);

    await pressControl('Block B', 'radio');

    expect(screen.getAllByText(/^[AB]-10\d$/)).toHaveLength(1);
  });

  it("offers an earlier visitor's name", async () => {
    await openTile(/Visitors/);
    await pressControl('A-101');
    await pressControl('House help', 'radio');
    await fillField('Name (optional)', 'Lakshmi');
    await pressControl('Save');
    await pressControl('New visitor');
    await pressControl('A-102');

    await pressControl('Lakshmi', 'radio');

    expect(screen.getByLabelText('Name (optional)')).toHaveDisplayValue('Lakshmi');
  });
});

describe('Meter', () => {
  it('opens each next flat after Save and ends on the completed month', async () => {
    await openTile(/Meter/);
    await pressControl('Next: A-101');
    expect(await screen.findByText('Last reading 412')).toBeOnTheScreen();

    for (const flatLabel of ['A-101', 'A-102', 'B-101']) {
      await screen.findByRole('heading', { name: flatLabel });
      await enterReading('428');
    }

    expect(await screen.findByText('January 2027')).toBeOnTheScreen();
    expect(screen.getByText('3 / 3')).toBeOnTheScreen();
  });

  it('says that every meter is read after the last reading', async () => {
    await readEveryMeter();

    expect(await screen.findByText('All meters are read')).toBeOnTheScreen();
  });

  it('returns to Home from a completed month', async () => {
    await readEveryMeter();

    await pressControl('Done');

    expect(await screen.findByText(/^Namaste/)).toBeOnTheScreen();
  });

  it('saves a reading below the previous one only after a confirmation', async () => {
    await openTile(/Meter/);
    await pressControl('A-101');

    await enterReading('42');
    expect(await screen.findByText('Less than last time')).toBeOnTheScreen();
    expect(screen.getByText('0 / 3')).toBeOnTheScreen();
    await pressControl('It is correct');

    expect(await screen.findByText('1 / 3')).toBeOnTheScreen();
  });
});

describe('Report problem', () => {
  it('sends a photo without a note', async () => {
    const { admin } = await openTile(/Problem/);

    await pressControl('Take photo');
    await pressControl('Send');

    expect(await screen.findByText('Sent to the committee')).toBeOnTheScreen();
    await waitForRequests(admin, [{ title: 'See the photo', fileId: expect.any(String) }]);
  });

  it('offers Settings and sends without a photo when the camera is denied', async () => {
    const { admin, device } = await openTile(/Problem/);
    device.photoPicker.pickPhoto.mockResolvedValue({ status: 'denied' });

    await pressControl('Take photo');
    await pressControl('Open settings');
    await pressControl('Lift is stuck', 'radio');
    await pressControl('Send');

    expect(device.urlOpener.openAppSettings).toHaveBeenCalled();
    await waitForRequests(admin, [{ title: 'Lift is stuck', fileId: null }]);
  });

  it('keeps the note of a report whose photo is refused', async () => {
    const { admin, device } = await openTile(/Problem/);
    device.photoPicker.pickPhoto.mockResolvedValue(
      buildPickedFile('photo.jpg', Buffer.from('not an image')),
    );
    await pressControl('Take photo');
    await fillField('What is wrong?', 'Gate is broken');
    await pressControl('Send');

    expect(await screen.findByText('Not sent')).toBeOnTheScreen();
    await pressControl(/Could not be sent/);
    await pressControl('Send without photo');

    await waitForRequests(admin, [{ title: 'Gate is broken', fileId: null }]);
  });
});
