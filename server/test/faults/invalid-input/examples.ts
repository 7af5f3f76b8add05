import { readFile } from 'node:fs/promises';
import { DUE_AMOUNT, generatePhone } from '../../support/buildings.ts';
import { CURRENT_MONTH, type TestContext } from '../../support/context.ts';
import { createImage } from '../../support/files.ts';
import { receiveCode, signIn } from '../../support/sign-in.ts';
import type { Fixture } from './fixture.ts';

/** Valid values by field name, for the fields whose schema does not determine one. */
export type Examples = Record<string, unknown>;

export const COMMON_EXAMPLES: Examples = {
  month: CURRENT_MONTH,
  startMonth: CURRENT_MONTH,
  effectiveMonth: CURRENT_MONTH,
  billingMonth: CURRENT_MONTH,
  year: 2026,
  endDate: '2027-12-31',
  amount: DUE_AMOUNT,
  total: DUE_AMOUNT,
  reading: 40,
  phone: '+919123456780',
  ownerPhone: '+919123456781',
  cells: {
    number: '201',
    blockName: 'A',
    ownerName: 'Asha',
    ownerPhone: '9123456782',
    dueAmount: '2000',
    openingBalance: '500',
  },
};

function readImportFile(fileName: string) {
  return readFile(new URL(`../../imports/fixtures/${fileName}`, import.meta.url));
}

/** By operation id. The valid request of the route includes these fields even if optional. */
export async function createRouteExamples(
  context: TestContext,
  fixture: Fixture,
): Promise<Record<string, Examples>> {
  const { refreshToken } = await signIn(context, generatePhone());
  const phone = generatePhone();

  return {
    verifySmsCode: { phone, code: await receiveCode(context, phone) },
    refreshSession: { refreshToken },
    revokeSession: { refreshToken },
    joinBuilding: { code: fixture.joinCode },
    createJoinCode: { flatId: fixture.flatId },
    pollNotifications: { afterId: 0, timeoutSeconds: 0 },
    postWaterBill: fixture.newWaterBill,
    cancelScheduledRates: { effectiveMonth: '2027-02' },
    correctReading: { reading: 40 },
    updateProfile: { name: 'Asha' },
    updateFlat: { ownerName: 'Asha' },
    updateRequest: { state: 'done', cost: DUE_AMOUNT },
    uploadFile: { file: await createImage().jpeg().toBuffer() },
    previewFlatFile: { file: await readImportFile('flats-clean.csv') },
    previewFlatText: { text: 'Flat,Owner\n201,Asha' },
    previewBankStatement: { file: await readImportFile('statement-axis.csv') },
  };
}
