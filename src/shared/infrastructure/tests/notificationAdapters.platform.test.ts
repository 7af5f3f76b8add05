import notifee, { AndroidStyle, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import type { Notification } from '../api/generated';
import { createNotifeeNotifier } from '../device/createNotifeeNotifier';
import { registerBackgroundTask } from '../device/registerBackgroundTask';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(async () => 2),
  registerHeadlessTask: jest.fn(),
  finish: jest.fn(),
}));

const NOTIFICATION = {
  id: 7,
  title: 'Lift <b> & pump',
  body: 'Body',
  buildingName: 'Sai Enclave',
} as Notification;

async function displayNotification() {
  const notifier = createNotifeeNotifier();
  await notifier.displayNotification(NOTIFICATION, 'Updates');
  return { notifier, displayed: jest.mocked(notifee.displayNotification).mock.lastCall![0] };
}

describe('createNotifeeNotifier', () => {
  it('passes a channel, an icon and a press action to Android', async () => {
    const { displayed } = await displayNotification();

    expect(displayed.android).toMatchObject({
      channelId: 'updates',
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
    });
  });

  it('expands to the whole body on Android', async () => {
    const { displayed } = await displayNotification();

    expect(displayed.android?.style).toEqual({ type: AndroidStyle.BIGTEXT, text: displayed.body });
  });

  it('escapes HTML in the text on Android only', async () => {
    const expectedTitle = Platform.OS === 'android' ? 'Lift &lt;b> &amp; pump' : NOTIFICATION.title;

    expect((await displayNotification()).displayed.title).toBe(expectedTitle);
  });

  it('holds a notification that is tapped in the background', async () => {
    const { notifier, displayed } = await displayNotification();
    const [handleEvent] = jest.mocked(notifee.onBackgroundEvent).mock.lastCall!;

    await handleEvent({ type: EventType.PRESS, detail: { notification: displayed } });

    expect(notifier.tappedNotification.getValue()).toEqual(NOTIFICATION);
  });
});

describe('registerBackgroundTask', () => {
  it('finishes a task that fails', async () => {
    registerBackgroundTask(() => Promise.reject(new Error('Simulated network failure')));
    const [runHeadlessTask] = jest.mocked(BackgroundFetch.registerHeadlessTask).mock.lastCall!;

    await runHeadlessTask({ taskId: 'task-1', timeout: false });

    expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
  });
});
