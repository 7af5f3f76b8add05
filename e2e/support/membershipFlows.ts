import type { PreviewPage } from './PreviewPage';

export async function openMenuItem(
  app: PreviewPage,
  routeName: keyof PreviewPage['text']['navigation']['menu'],
) {
  await app.openTab('More');
  await app.pressControl(app.text.navigation.menu[routeName]);
}

export async function waitForToastToClose(app: PreviewPage, text: string) {
  await app.getText(text).waitFor();
  await app.getText(text).waitFor({ state: 'hidden' });
}

export async function submitWelcomeForm(app: PreviewPage, name: string) {
  await app.fillField(app.text.profile.name, name);
  await app.pressControl(app.text.common.continue);
}

/** Creates a building without blocks. Without `flatList`, it has no flats either. */
export async function createBuilding(app: PreviewPage, name: string, flatList?: string) {
  const { buildings, common, flats } = app.text;
  await app.pressControl(buildings.create.title);
  await app.fillField(buildings.create.name, name);
  await app.fillField(buildings.create.dueAmount, '2,000');
  await app.pressControl(common.continue);
  if (flatList) {
    await app.pressControl(flats.layout.modes.list, 'radio');
    await app.fillField(flats.layout.flatList, flatList);
  }
  await app.pressControl(flatList ? common.continue : buildings.create.skipFlats);
  await app.pressControl(buildings.create.action);
}

/** Submits the open invite form. Returns the message that a phone passes to its share sheet. */
export async function shareInvite(
  app: PreviewPage,
  role: 'owner' | 'tenant' | 'caretaker',
  phone: string,
) {
  const { invite } = app.text.members;
  const message = app.page.waitForEvent('dialog').then(async dialog => {
    await dialog.dismiss();
    return dialog.defaultValue();
  });
  await app.fillField(invite.phone[role], phone);
  await app.pressControl(invite.share);
  await app.getText(invite.created).waitFor();
  return message;
}

export async function joinWithInvite(app: PreviewPage, phone: string, inviteMessage: string) {
  await app.signIn(phone);
  await app.fillField(app.text.buildings.join.code, inviteMessage);
  await app.pressControl(app.text.buildings.join.action);
}

export async function signOut(app: PreviewPage) {
  await app.openTab('More');
  await app.pressControl(app.text.auth.signOut.action);
  await app.getText(app.text.auth.signOut.title).waitFor();
  await app.pressControl(app.text.auth.signOut.action);
}
