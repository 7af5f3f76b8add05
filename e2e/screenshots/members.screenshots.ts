import { test } from '../support/fixtures';
import type { PreviewPage } from '../support/PreviewPage';

async function waitForToast(app: PreviewPage, text: string) {
  await app.getText(text).waitFor();
  await app.getText(text).waitFor({ state: 'hidden' });
}

async function captureHouseholds(app: PreviewPage) {
  const { common, flats, members } = app.text;
  await app.captureScreen('members', 'Meera Nair');
  await app.pressControl(members.filters.notJoined, 'radio');
  await app.captureScreen('members-not-joined', 'A-203');

  await app.pressControl('A-203');
  await app.captureScreen('household-expired', members.invite.noValidCode);
  await app.goBack();

  await app.pressControl(members.filters.all, 'radio');
  await app.getControl(common.search, 'searchbox').fill('B-302');
  await app.pressControl('B-302');
  await app.pressControl(flats.edit);
  await app.fillField(flats.ownerPhone, '91234 56789');
  await app.pressControl(common.save);
  await app.captureScreen('flat-owner-change', members.ownerChange.title);
  await app.pressControl(members.ownerChange.newOwner);
  await waitForToast(app, flats.outcomes.saved);
  await app.captureScreen('household-sold', members.unlisted.message);
  await app.pressControl(members.replaceOwner.title);
  await app.captureScreen('replace-owner', members.replaceOwner.access);
  await app.goBack();
  await app.goBack();
}

async function captureRoles(app: PreviewPage) {
  const { members } = app.text;
  const { removeMember } = members.changes;
  await app.pressControl(members.sections.committee, 'tab');
  await app.captureScreen('members-committee', members.committee.hint);
  await app.pressControl(members.committee.add);
  await app.captureScreen('members-appoint', 'Anita Rao');
  await app.goBack();
  await app.pressControl('V. Ramana Murthy');
  await app.captureScreen('member', members.member.joinedOn);
  await app.goBack();

  await app.pressControl(members.sections.caretakers, 'tab');
  await app.pressControl('Ramesh');
  await app.pressControl(removeMember.action);
  await app.captureScreen('member-remove', removeMember.message);
  await app.pressControl(removeMember.action);
  await waitForToast(app, removeMember.done);
  await app.captureScreen('members-caretakers-empty', members.caretakers.emptyTitle);
}

async function captureTenants(app: PreviewPage) {
  const { invite, tenants } = app.text.members;
  await app.captureScreen('my-tenant-empty', tenants.emptyTitle);
  await app.pressControl(invite.title.tenant);
  await app.fillField(invite.phone.tenant, '98480 12345');
  await app.captureScreen('member-invite', invite.phoneHint);
  await app.pressControl(invite.share);
  await waitForToast(app, invite.created);
  await app.captureScreen('my-tenant', invite.validity);
}

async function captureSoldFlat(app: PreviewPage) {
  await app.getControl(app.text.common.search, 'searchbox').fill('B-302');
  await app.pressControl('B-302');
  await app.captureScreen('flat-sold', app.text.members.unlisted.hint);
}

test('members, tenants, contacts and account', async ({ app }) => {
  test.slow();
  const { members, navigation } = app.text;
  const captures = {
    Contacts: () => app.captureScreen('contacts', 'Meera Nair'),
    Privacy: () => app.captureScreen('privacy', members.privacy.storedData.title),
    LeaveBuilding: () => app.captureScreen('leave-building', members.leave.access.title),
    MyTenant: () => captureTenants(app),
    Members: () => captureHouseholds(app).then(() => captureRoles(app)),
    Flats: () => captureSoldFlat(app),
  };
  await app.openDemoBuilding('admin');
  await app.openTab('More');

  for (const [routeName, captureRoute] of Object.entries(captures)) {
    await app.pressControl(navigation.menu[routeName as keyof typeof captures]);
    await captureRoute();
    await app.goBack();
  }
});
