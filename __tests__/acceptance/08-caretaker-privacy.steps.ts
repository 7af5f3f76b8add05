import { screen } from '@testing-library/react-native';
import { defineFeature, loadFeature } from 'jest-cucumber';
import { pressControl } from '../../dev/testing/appDriver';
import { TEST_NOW } from '../../dev/testing/startTestServer';
import {
  createStaffedBuilding,
  openCaretakerHome,
  type StaffedBuilding,
} from '../../dev/testing/testCaretakers';
import { setUpTestServer } from '../../dev/testing/testServer';
import { createMember, recordPayment } from '../../dev/testing/testUsers';
import { RESOURCES } from '../../src/shared/i18n/resources';

interface RenderedNode {
  type: unknown;
  props: Record<string, unknown>;
  children: (RenderedNode | string)[];
}

const { caretaker: labels, common } = RESOURCES.te;
const TOUR_LABELS = [
  [labels.home.jobs, labels.sync.sent, common.back, common.back],
  [labels.home.visitors, 'A-101', common.back, labels.visitors.today, common.back, common.back],
  [labels.home.meter, 'A-101', common.back, common.back],
  [labels.home.problem, labels.problem.listTitle, common.back, common.back],
  [labels.account.title, labels.account.profile],
].flat();
const UNTRANSLATED_TEXT_PATTERN = /Ramesh|Green Meadows|English|\b[ap]m\b/g;

const server = setUpTestServer();

/** Every text, input value and accessibility label that is rendered. */
function listRenderedTexts(node: RenderedNode | string): string[] {
  if (typeof node === 'string') {
    return [node];
  }
  const hostProps = typeof node.type === 'string' ? node.props : {};
  const { value, accessibilityLabel, 'aria-label': ariaLabel } = hostProps;
  const ownTexts = [value, accessibilityLabel, ariaLabel].filter(text => typeof text === 'string');
  return [...ownTexts, ...node.children.flatMap(listRenderedTexts)];
}

async function recordRepair({ admin, caretaker }: StaffedBuilding) {
  const { query } = admin;
  const report = {
    clientId: '1',
    capturedAt: TEST_NOW,
    type: 'problem',
    note: labels.problem.suggestions.leak,
  } as const;
  await caretaker.api.syncCaretakerItems({ query, body: { items: [report] } });
  const [request] = (await admin.api.listRequests({ query })).data.items;
  await admin.api.updateRequest({
    query,
    path: { id: request!.id },
    body: { version: 1, state: 'done', cost: 200_000, note: 'Paid ₹2,000 to 9123456789' },
  });
}

defineFeature(loadFeature(`${__dirname}/08-caretaker-privacy.feature`), test => {
  test('A caretaker works in Telugu and sees no money or phone numbers', ({
    given,
    when,
    then,
    and,
  }) => {
    let building: StaffedBuilding;
    const renderedTexts: string[] = [];

    given(
      "a building has a payment, an owner's phone number and a repair with a cost",
      async () => {
        building = await createStaffedBuilding(server);
        await createMember(server, building.admin);
        await recordPayment(building.admin);
        await recordRepair(building);
      },
    );

    when('the caretaker chooses Telugu and opens every screen', async () => {
      await openCaretakerHome(building);
      await pressControl('తెలుగు', 'radio');

      for (const label of TOUR_LABELS) {
        await pressControl(new RegExp(`^${label}`));
        renderedTexts.push(...listRenderedTexts(screen.root));
      }
    });

    then('the labels are in Telugu', () => {
      expect(renderedTexts).toEqual(expect.arrayContaining(['ఊడ్చడం', 'డెలివరీ', 'బాగైంది']));
      expect(
        renderedTexts.filter(text => /[a-z]{2}/i.test(text.replace(UNTRANSLATED_TEXT_PATTERN, ''))),
      ).toEqual([]);
    });

    and('no amounts or phone numbers appear anywhere', () => {
      expect(renderedTexts.filter(text => /₹|2,?000|\d{5} ?\d{5}/.test(text))).toEqual([]);
    });
  });
});
