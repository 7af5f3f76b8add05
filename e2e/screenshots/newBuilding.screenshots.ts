import { test } from '../support/fixtures';
import {
  createBuilding,
  joinWithInvite,
  openMenuItem,
  shareInvite,
  submitWelcomeForm,
  waitForToastToClose,
} from '../support/membershipFlows';
import type { PreviewPage } from '../support/PreviewPage';
import { refuseNextWrite } from '../support/refuseNextWrite';

test.use({ hasDemoData: false });

async function captureFirstFlats(app: PreviewPage) {
  const { common, flats, members } = app.text;
  await app.pressControl(flats.add.title);
  await app.pressControl(flats.layout.modes.list, 'radio');
  await app.fillField(flats.layout.flatList, '101');
  await app.pressControl(common.continue);
  await app.captureScreen('flats-add-preview', flats.preview.hint);
  await app.pressControl(flats.add.action_one);
  await waitForToastToClose(app, flats.add.added_one);

  await app.pressControl('101');
  await app.captureScreen('flat-new', flats.preview.markOwnFlat);
  await app.pressControl(flats.delete.action);
  await app.captureScreen('flat-delete', flats.delete.message);
  await app.pressControl(common.cancel);
  await app.pressControl(flats.preview.markOwnFlat);
  await app.captureScreen('flat-own', flats.ownFlat.message);
  await app.pressControl(flats.ownFlat.confirm);
  await waitForToastToClose(app, flats.ownFlat.done);
  await app.goBack();
  await app.goBack();

  await openMenuItem(app, 'Members');
  await app.pressControl(members.filters.notJoined, 'radio');
  await app.captureScreen('members-all-joined', members.allJoined.title);
}

test('building without flats', async ({ app }) => {
  const { account, buildings, common, flats, notifications, payments, splits } = app.text;
  await app.signIn('9000000999');
  await app.pressControl(buildings.create.title);
  await app.fillField(buildings.create.name, 'Green Meadows');
  await app.fillField(buildings.create.dueAmount, '2500');
  await app.pressControl(common.continue);
  await app.pressControl(buildings.create.skipFlats);
  await app.captureScreen('create-building-no-flats', flats.preview.emptyTitle);
  await app.pressControl(buildings.create.action);
  await waitForToastToClose(app, buildings.create.created);
  await submitWelcomeForm(app, 'Anita Rao');
  await app.captureScreen('admin-home-empty', flats.empty.title);

  await app.pressControl(notifications.title);
  await app.captureScreen('inbox-empty', notifications.emptyTitle);
  await app.goBack();

  await openMenuItem(app, 'PaymentHistory');
  await app.captureScreen('payments-empty', payments.history.emptyTitle);
  await app.goBack();

  await openMenuItem(app, 'MySplits');
  await app.pressControl(splits.create);
  await app.captureScreen('split-no-neighbours', splits.noNeighbours.title);
  await app.goBack();
  await app.goBack();

  await openMenuItem(app, 'LeaveBuilding');
  await app.captureScreen('leave-building-last-admin', account.leave.lastAdmin.title);
  await app.goBack();

  await openMenuItem(app, 'Flats');
  await app.captureScreen('flats-empty', flats.empty.title);
  await app.pressControl(flats.blocks.title);
  await app.captureScreen('blocks-empty', flats.blocks.emptyTitle);
  await app.goBack();
  await captureFirstFlats(app);
});

async function captureResidentWithoutFlat(admin: PreviewPage) {
  const { members, requests } = admin.text;
  const { grantAdmin, stepDown } = members.changes;
  await admin.page.reload();
  await openMenuItem(admin, 'Members');
  await admin.pressControl(members.sections.committee, 'tab');
  await admin.pressControl(members.committee.add);
  await admin.pressControl('Meera Nair');
  await admin.pressControl(grantAdmin.action);
  await waitForToastToClose(admin, grantAdmin.done);

  await admin.pressControl('Anita Rao');
  await admin.pressControl(stepDown.action);
  await admin.captureScreen('member-step-down', stepDown.title);
  await admin.pressControl(stepDown.action);
  await waitForToastToClose(admin, stepDown.done);
  await admin.openTab('Requests');
  await admin.captureScreen('requests-no-flat', requests.empty.noFlat.title);
}

test('first screens of a new resident', async ({ app: admin, openSecondApp }) => {
  const { account, announcements, buildings, contacts, errors, members, requests, splits } =
    admin.text;
  await admin.signIn('9000000999');
  await createBuilding(admin, 'Palm Grove', '101');
  await submitWelcomeForm(admin, 'Anita Rao');
  await admin.pressControl(buildings.setup.owners);
  await admin.pressControl(members.invite.actionLabel);
  const invite = await shareInvite(admin, 'owner', '9123456701');

  const owner = await openSecondApp();
  await joinWithInvite(owner, '9123456701', invite);
  await waitForToastToClose(owner, buildings.join.joined);
  await submitWelcomeForm(owner, 'Meera Nair');
  await owner.openTab('Notices');
  await owner.captureScreen('announcements-resident-empty', announcements.empty.residentMessage);
  await owner.openTab('Requests');
  await owner.captureScreen('requests-resident-empty', requests.empty.resident.title);
  await openMenuItem(owner, 'Contacts');
  await owner.captureScreen('contacts-number-hidden', contacts.ownNumberHidden);
  await owner.goBack();

  await owner.openTab('Splits');
  await owner.pressControl(splits.create);
  await owner.fillField(splits.form.title, 'Sweets');
  await owner.fillField(splits.form.total, '500');
  await owner.pressControl(splits.form.choosePeople);
  await owner.pressControl('Anita Rao', 'checkbox');
  await owner.pressControl(splits.form.save);
  await waitForToastToClose(owner, splits.form.saved);
  await owner.pressControl('Sweets');
  await owner.pressControl(splits.edit);
  await owner.fillField(splits.form.total, '600');
  await owner.pressControl(splits.form.choosePeople);
  await refuseNextWrite(owner, /api\/splits\/[\da-f-]{36}/);
  await owner.pressControl(splits.form.save);
  await owner.captureScreen('split-conflict', owner.text.common.conflict.title);
  await owner.pressControl(splits.form.save);
  await waitForToastToClose(owner, splits.form.saved);
  await owner.pressControl(splits.delete.action);
  await owner.captureScreen('split-delete', splits.delete.title);

  await admin.goBack();
  await openMenuItem(admin, 'Privacy');
  await admin.pressControl(account.deleteAccount.action);
  await admin.pressControl(account.deleteAccount.confirm);
  await admin.getText(errors.handover_required).scrollIntoViewIfNeeded();
  await admin.captureScreen('account-delete-refused', errors.handover_required);
  await captureResidentWithoutFlat(admin);
});
