import { test } from '../support/fixtures';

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

  const code = await app.requestSmsCode('9000000999');
  await app.fillField(auth.codeLabel, '482');
  await app.captureScreen('sign-in-code', auth.codeHint);

  await app.fillField(auth.codeLabel, code === '000000' ? '111111' : '000000');
  await app.captureScreen('sign-in-code-refused', errors.sms_code_invalid);
});

test('building creation', async ({ app }) => {
  const { buildings, common, errors, flats, home, profile } = app.text;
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
  await app.pressControl(common.done);

  await app.pressControl(buildings.create.title);
  await app.fillField(profile.name, 'Anita Rao');
  await app.captureScreen('welcome', profile.welcomeTitle);

  await app.pressControl(common.continue);
  await app.captureScreen('admin-home-new-building', home.firstPayment);
});

test('building without flats', async ({ app }) => {
  const { buildings, common, flats, payments, profile } = app.text;
  await app.signIn('9000000999');
  await app.pressControl(buildings.create.title);
  await app.fillField(buildings.create.name, 'Green Meadows');
  await app.fillField(buildings.create.dueAmount, '2500');
  await app.pressControl(common.continue);
  await app.pressControl(buildings.create.skipFlats);
  await app.pressControl(buildings.create.title);
  await app.fillField(profile.name, 'Anita Rao');
  await app.pressControl(common.continue);
  await app.captureScreen('admin-home-empty', flats.empty.title);

  await app.openTab('More');
  await app.pressControl(payments.history.title);
  await app.captureScreen('payments-empty', payments.history.emptyTitle);

  await app.goBack();
  await app.pressControl(flats.title);
  await app.captureScreen('flats-empty', flats.empty.title);

  await app.pressControl(flats.blocks.title);
  await app.captureScreen('blocks-empty', flats.blocks.emptyTitle);
});
