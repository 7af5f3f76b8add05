import { test } from '../support/fixtures';
import { waitForToastToClose } from '../support/membershipFlows';

test('flats and blocks', async ({ app }) => {
  const { common, errors, flats } = app.text;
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
  await app.pressControl(flats.archive.confirm);
  await waitForToastToClose(app, flats.outcomes.archived);
  await app.pressControl(flats.archived, 'radio');
  await app.captureScreen('flats-archived', 'A-203');
  await app.pressControl('A-203');
  await app.captureScreen('flat-archived', flats.restore);
  await app.goBack();
  await app.getControl(common.search, 'searchbox').fill('Z-9');
  await app.captureScreen('flats-no-results', common.noResults.title);

  await app.pressControl(flats.blocks.title);
  await app.captureScreen('blocks', flats.blocks.add);
  await app.pressControl(flats.blocks.removeLabel);
  await app.captureScreen('block-remove', flats.blocks.removeMessage_other);
  await app.pressControl(common.cancel);
  await app.pressControl(flats.blocks.add);
  await app.captureScreen('block-add', flats.blocks.nameHint);
  await app.fillField(flats.blocks.name, 'A');
  await app.pressControl(common.save);
  await app.captureScreen('block-duplicate', errors.block_name_duplicate);
  await app.goBack();
  await app.pressControl(common.discard.confirm);
  await app.goBack();

  await app.pressControl(flats.add.title);
  await app.pressControl(flats.layout.modes.list, 'radio');
  await app.fillField(flats.layout.flatList, '601-604, G1');
  await app.captureScreen('flats-add', '601, 602');
});
