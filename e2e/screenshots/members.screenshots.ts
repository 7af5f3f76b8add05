import { DEMO_LOGINS } from '../../server/dev/seed/logins';
import { test } from '../support/fixtures';
import { openMenuItem, shareInvite, waitForToastToClose } from '../support/membershipFlows';
import type { PreviewPage } from '../support/PreviewPage';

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
  await app.captureScreen('flat-owner-change', flats.ownerChange.title);
  await app.pressControl(flats.ownerChange.newOwner);
  await waitForToastToClose(app, flats.outcomes.saved);
  await app.captureScreen('household-sold', members.unlisted.message);
  await app.pressControl(members.replaceOwner.title);
  await app.captureScreen('replace-owner', members.replaceOwner.access);
  await app.goBack();
  await app.goBack();
}

async function captureFormerOwner(app: PreviewPage) {
  const { common, members } = app.text;
  const { removeFromFlat } = members.changes;
  await app.getControl(common.search, 'searchbox').fill('A-102');
  await app.pressControl('A-102');
  await app.pressControl(members.removeLabel);
  await app.captureScreen('household-remove', removeFromFlat.message);
  await app.pressControl(removeFromFlat.action);
  await waitForToastToClose(app, removeFromFlat.done);
  await app.captureScreen('household-former-owner', members.formerOwner.message);
  await app.goBack();
}

async function captureRoles(app: PreviewPage, secondApp: PreviewPage) {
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

  await secondApp.openDemoBuilding('admin');
  await openMenuItem(secondApp, 'Members');
  await secondApp.pressControl(members.sections.caretakers, 'tab');
  await secondApp.pressControl('Ramesh');
  await secondApp.pressControl(removeMember.action);
  await secondApp.getText(removeMember.message).waitFor();
  await secondApp.pressControl(removeMember.action);
  await secondApp.getText(removeMember.done).waitFor();
  await app.pressControl(removeMember.action);
  await waitForToastToClose(app, app.text.errors.not_found);
  await app.captureScreen('member-removed', members.member.removedTitle);
  await app.goBack();
}

async function captureTenants(app: PreviewPage) {
  const { invite, tenants } = app.text.members;
  await app.captureScreen('my-tenant-empty', tenants.emptyTitle);
  await app.pressControl(invite.title.tenant);
  await app.fillField(invite.phone.tenant, DEMO_LOGINS.admin.phone);
  await app.pressControl(invite.share);
  await app.captureScreen('member-invite-refused', app.text.errors.invitee_is_owner);
  await app.fillField(invite.phone.tenant, '98480 12345');
  await app.captureScreen('member-invite', invite.phoneHint);
  await shareInvite(app, 'tenant', '98480 12345');
  await waitForToastToClose(app, invite.created);
  await app.captureScreen('my-tenant', invite.validity);
}

async function captureSoldFlat(app: PreviewPage) {
  await app.getControl(app.text.common.search, 'searchbox').fill('B-302');
  await app.pressControl('B-302');
  await app.captureScreen('flat-sold', app.text.members.unlisted.hint);
}

test('members and tenants', async ({ app, openSecondApp }) => {
  test.slow();
  await app.openDemoBuilding('admin');
  await openMenuItem(app, 'MyTenant');
  await captureTenants(app);
  await app.goBack();

  await openMenuItem(app, 'Members');
  await captureHouseholds(app);
  await captureFormerOwner(app);
  await captureRoles(app, await openSecondApp());
  await app.goBack();

  await openMenuItem(app, 'Flats');
  await captureSoldFlat(app);
});
