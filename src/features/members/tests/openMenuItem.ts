import { openTab, pressControl, renderApp } from '../../../../dev/testing/appDriver';
import type { TestUser } from '../../../../dev/testing/testUsers';

export async function openMenuItem({ device }: TestUser, label: string) {
  await renderApp(device);
  await openTab('More');
  await pressControl(label);
}
