import { test } from '../support/fixtures';
import { openMenuItem, shareInvite, waitForToastToClose } from '../support/membershipFlows';
import type { PreviewPage } from '../support/PreviewPage';

const MAX_CODE_ATTEMPTS = 5;

test.use({ hasDemoData: false });

test('sign-in', async ({ app }) => {
  const { auth, common, errors } = app.text;
  await app.captureScreen('sign-in', auth.headline);

  await app.pressControl(common.countryCode);
  await app.captureScreen('sign-in-country', common.otherCountryHint);
  await app.pressControl(common.close);

  await app.fillField(auth.phoneLabel, '90000');
  await app.pressControl(auth.sendCode);
  await app.captureScreen('sign-in-invalid', common.validation.phoneInvalid);

  await app.page.route(/sms\/request/, route => route.abort(), { times: 1 });
  await app.fillField(auth.phoneLabel, '9000000999');
  await app.pressControl(auth.sendCode);
  await app.captureScreen('sign-in-unreachable', errors.server_unreachable);
  await app.page.reload();

  const code = await app.requestSmsCode('9000000999');
  await app.fillField(auth.codeLabel, '482');
  await app.captureScreen('sign-in-code', auth.codeHint);

  const wrongCode = code === '000000' ? '111111' : '000000';
  await app.fillField(auth.codeLabel, wrongCode);
  await app.captureScreen('sign-in-code-refused', errors.sms_code_invalid);

  for (let attemptCount = 1; attemptCount < MAX_CODE_ATTEMPTS; attemptCount++) {
    const response = app.page.waitForResponse(/sms\/verify/);
    await app.fillField(auth.codeLabel, '');
    await app.fillField(auth.codeLabel, wrongCode);
    await (await response).finished();
    await app.getText(errors.sms_code_invalid).or(app.getText(errors.phone_locked)).waitFor();
  }
  await app.captureScreen('sign-in-locked', errors.phone_locked);
});

async function captureFirstInvites(app: PreviewPage) {
  const { buildings, members } = app.text;
  await app.pressControl(buildings.setup.caretaker);
  await app.captureScreen('members-caretakers-empty', members.caretakers.emptyTitle);
  await app.pressControl(members.invite.title.caretaker);
  await shareInvite(app, 'caretaker', '9123456703');
  await waitForToastToClose(app, members.invite.created);
  await app.captureScreen('members-caretaker-invited', members.invite.validity);
  await app.pressControl(members.changes.revokeCode.action);
  await app.captureScreen('invite-withdraw', members.changes.revokeCode.title);
  await app.pressControl(app.text.common.cancel);

  await app.pressControl(members.sections.committee, 'tab');
  await app.pressControl(members.committee.add);
  await app.captureScreen('members-appoint-empty', members.committee.noCandidatesTitle);
  await app.pressControl(buildings.setup.owners);
  await app.pressControl('A-101');
  await app.captureScreen('household-empty', members.household.emptyTitle);
}

test('building creation', async ({ app }) => {
  const { buildings, common, errors, flats, members, profile } = app.text;
  await app.signIn('9000000999');
  await app.captureScreen('join', buildings.join.hint);

  await app.fillField(buildings.join.code, 'ACDE FGHJ');
  await app.pressControl(buildings.join.action);
  await app.captureScreen('join-refused', errors.join_code_invalid);

  await app.pressControl(buildings.create.title);
  await app.fillField(buildings.create.name, 'Green Meadows');
  await app.fillField(buildings.create.dueAmount, '2,500');
  await app.fillField(buildings.create.corpusOpening, '1,50,000');
  await app.captureScreen('create-building-details', buildings.create.startMonthHint);

  await app.pressControl(common.continue);
  await app.fillField(flats.layout.blocks, 'A, B');
  await app.fillField(flats.layout.floorCount, '4');
  await app.fillField(flats.layout.flatsPerFloor, '4');
  await app.captureScreen('create-building-layout', flats.layout.groundFloor);

  await app.pressControl(common.continue);
  await app.pressControl('102');
  await app.captureScreen('create-building-flat-sheet', flats.preview.remove);
  await app.pressControl(flats.preview.markOwnFlat);
  await app.captureScreen('create-building-preview', flats.preview.ownFlat);

  await app.pressControl(flats.preview.editList);
  await app.captureScreen('create-building-list-sheet', flats.layout.flatListHint);
  await app.fillField(flats.layout.flatList, '104-101');
  await app.pressControl(common.done);
  await app.captureScreen('create-building-list-invalid', flats.listErrors.rangeReversed);
  await app.pressControl(common.close);
  await app.captureScreen('create-building-list-discard', common.discard.title);
  await app.pressControl(common.discard.confirm);
  await app.pressControl('103');
  await app.pressControl(flats.preview.markOwnFlat);

  await app.pressControl(buildings.create.action);
  await waitForToastToClose(app, buildings.create.created);
  await app.fillField(profile.name, 'Anita Rao');
  await app.captureScreen('welcome', profile.welcomeTitle);

  await app.pressControl(common.continue);
  await app.captureScreen('admin-home-new-building', buildings.setup.title);
  await captureFirstInvites(app);

  await app.page.reload();
  await openMenuItem(app, 'MyTenant');
  await app.pressControl(members.invite.title.tenant);
  await app.captureScreen('my-tenant-flat-picker', members.tenants.selectFlat);
});
