import { readdirSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { VISITOR_PURPOSES } from '../../src/database/schema/caretaker.ts';
import { REQUEST_SOURCES, REQUEST_STATES } from '../../src/database/schema/requests.ts';
import * as claims from '../../src/modules/claims/messages.ts';
import * as contracts from '../../src/modules/contracts/messages.ts';
import * as handovers from '../../src/modules/handovers/messages.ts';
import * as lateFees from '../../src/modules/late-fees/messages.ts';
import * as levies from '../../src/modules/levies/messages.ts';
import type { Message } from '../../src/modules/notifications/notify.ts';
import * as payments from '../../src/modules/payments/messages.ts';
import * as reminders from '../../src/modules/reminders/messages.ts';
import * as requests from '../../src/modules/requests/messages.ts';
import * as settings from '../../src/modules/settings/messages.ts';
import * as splits from '../../src/modules/splits/messages.ts';
import * as visitors from '../../src/modules/visitors/messages.ts';
import * as water from '../../src/modules/water/messages.ts';

const MODULES_DIRECTORY = new URL('../../src/modules/', import.meta.url);
const SCRIPT_PATTERNS = { hi: /\p{Script=Devanagari}/u, te: /\p{Script=Telugu}/u };
const DATES_AROUND_DEADLINE = ['2027-01-05', '2027-01-25'];

/** Every displayed value is a distinct number, which reads the same in each language. */
const VALUES = {
  flatLabel: '101',
  label: '102',
  name: '103',
  title: '104',
  note: '105',
  receiptNumber: 106,
  amount: 107_00,
  unpaidAmount: 108_00,
  prepaidAmount: 0,
  month: '2026-12',
  dueDate: '2027-01-15',
  endDate: '2027-01-16',
  at: '2027-01-11T13:00:00Z',
};

/** Stands in for any record, of which a builder displays only the fields in `VALUES`. */
function buildRecord<Fields>(overrides: object = {}): Fields {
  return { ...VALUES, shares: [VALUES], ...overrides } as Fields;
}

/** Every wording of every builder, by builder name. */
const MESSAGES: Record<string, Message[]> = {
  buildSubmissionMessage: [claims.buildSubmissionMessage(buildRecord())],
  buildConfirmationMessage: [claims.buildConfirmationMessage(buildRecord())],
  buildRejectionMessage: [VALUES.note, null].map(reason =>
    claims.buildRejectionMessage(buildRecord(), reason),
  ),
  buildContractReminder: DATES_AROUND_DEADLINE.map(today =>
    contracts.buildContractReminder(buildRecord(), today),
  ),
  buildHandoverMessage: [VALUES.name, null].map(handovers.buildHandoverMessage),
  buildLateFeeMessage: [lateFees.buildLateFeeMessage(buildRecord(), buildRecord())],
  buildLevyMessage: DATES_AROUND_DEADLINE.map(today =>
    levies.buildLevyMessage(buildRecord(), buildRecord(), today),
  ),
  buildCancellationMessage: [levies.buildCancellationMessage(buildRecord(), VALUES.name)],
  buildPaymentMessage: (['recorded', 'changed', 'deleted'] as const).map(change =>
    payments.buildPaymentMessage(change, buildRecord()),
  ),
  buildReminderMessage: [reminders.buildReminderMessage(buildRecord())],
  buildRaisedMessage: REQUEST_SOURCES.map(source =>
    requests.buildRaisedMessage(buildRecord({ source })),
  ),
  buildUpdateMessage: [
    { kind: 'updated' },
    ...REQUEST_STATES.map(state => ({ kind: 'state_changed', state })),
  ].map(event => requests.buildUpdateMessage(buildRecord(), buildRecord(event))),
  buildCaretakerUpdateMessage: REQUEST_STATES.map(requests.buildCaretakerUpdateMessage),
  buildUpiIdMessage: [VALUES.name, null].map(settings.buildUpiIdMessage),
  buildShareMessage: (['added', 'changed', 'cancelled', 'settled', 'reopened'] as const).map(
    change => splits.buildShareMessage(change, buildRecord(), buildRecord()),
  ),
  buildVisitorMessage: VISITOR_PURPOSES.map(purpose =>
    visitors.buildVisitorMessage(buildRecord({ purpose })),
  ),
  buildChargeMessages: water.buildChargeMessages(buildRecord()),
  buildReversalMessages: water.buildReversalMessages(buildRecord()),
};

async function listBuilderNames(): Promise<string[]> {
  const paths = readdirSync(MODULES_DIRECTORY, { recursive: true, encoding: 'utf8' }).filter(path =>
    path.endsWith('/messages.ts'),
  );
  const modules = await Promise.all(
    paths.map(path => import(new URL(path, MODULES_DIRECTORY).pathname)),
  );
  // `buildDuesMessage` only wraps the texts of other builders.
  return modules.flatMap(Object.keys).filter(name => name !== 'buildDuesMessage');
}

function listValues({ title, body }: Message['texts']['en']): string[] {
  return [...(`${title} ${body}`.match(/\d+/g) ?? [])].sort();
}

describe('notification texts', () => {
  it('are listed in MESSAGES for every builder', async () => {
    expect(Object.keys(MESSAGES).sort()).toEqual((await listBuilderNames()).sort());
  });

  describe.each(['hi', 'te'] as const)('in %s', language => {
    it.each(Object.entries(MESSAGES))('of %s have the values of en', (_, messages) => {
      expect(messages.map(({ texts }) => listValues(texts[language]))).toEqual(
        messages.map(({ texts }) => listValues(texts.en)),
      );
    });

    it.each(
      Object.values(MESSAGES)
        .flat()
        .map(({ texts }) => ({ englishTitle: texts.en.title, ...texts[language] })),
    )('translate $englishTitle', ({ title, body }) => {
      expect(title).toMatch(SCRIPT_PATTERNS[language]);
      expect(`${title} ${body}`).not.toMatch(/[a-z]{2}/);
    });
  });
});
