import { openTab, pressControl, renderApp } from './appDriver';
import type { TestUser } from './testUsers';

export async function openMenuItem({ device }: TestUser, label: string) {
  await renderApp(device);
  await openTab('More');
  await pressControl(label);
}
