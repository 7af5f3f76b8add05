import { test } from '../support/fixtures';

test('flats and blocks', async ({ app }) => {
  const { common, flats } = app.text;
  await app.openDemoBuilding('admin');
  await app.openTab('More');
  await app.pressControl(flats.title);
  await app.captureScreen('flats', 'Meera Nair');

  await app.pressControl('A-203');
  await app.captureScreen('flat', app.text.members.household.ownerNotJoined);

  await app.pressControl(flats.edit);
  await app.captureScreen('flat-edit', flats.block);
  await app.goBack();

  await app.pressControl(flats.archive.action);
  await app.captureScreen('flat-archive', flats.archive.message);
  await app.pressControl(common.cancel);
  await app.goBack();

  await app.pressControl(flats.blocks.title);
  await app.captureScreen('blocks', flats.blocks.add);
  await app.pressControl(flats.blocks.add);
  await app.captureScreen('block-add', flats.blocks.nameHint);
  await app.goBack();
  await app.goBack();

  await app.pressControl(flats.add.title);
  await app.pressControl(flats.layout.modes.list, 'radio');
  await app.fillField(flats.layout.flatList, '601-604, G1');
  await app.captureScreen('flats-add', '601, 602');
});
