import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../../App';
import type { TestDevice } from './createTestDevice';

type Role = Parameters<typeof screen.findByRole>[0];

/** Starts a new process on `device`: the copy makes the app create its services again. */
export async function renderApp(device: TestDevice) {
  render(<App dependencies={{ ...device }} />);
  await act(async () => {});
}

export async function restartApp(device: TestDevice) {
  // The cache writes a response to storage one macrotask after it arrives.
  await act(() => new Promise(resolve => setTimeout(resolve)));
  screen.unmount();
  await renderApp(device);
}

/** Presses the last match, which is the one in a confirmation sheet if one is open. */
export async function pressControl(name: string | RegExp, role: Role = 'button') {
  const controls = await screen.findAllByRole(role, { name });
  await act(async () => fireEvent.press(controls.at(-1)!));
}

export async function fillField(label: string, text: string) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

export function openTab(name: string) {
  return pressControl(name, 'tab');
}

export function setOnline(device: TestDevice, isOnline: boolean) {
  return act(async () => device.network.setOnline(isOnline));
}

/** Waits until the device is registered, after which it receives every new notification. */
export function waitForLongPoll(device: TestDevice) {
  return waitFor(() => expect(device.network.requestLog).toContain('GET /notifications/poll'));
}
