import { groupBy } from '../../common/arrays.ts';
import type { WriteContext } from '../../database/building-transaction.ts';
import { getFlats } from '../dues/get-flats.ts';
import type { Due } from '../dues/schemas.ts';
import { notifyFlatResidents } from '../notifications/notify.ts';
import { buildLateFeeMessage } from './messages.ts';

export async function notifyLateFees(
  context: WriteContext,
  fees: Pick<Due, 'flatId' | 'month' | 'amount'>[],
): Promise<void> {
  if (fees.length === 0) {
    return;
  }

  const feesByFlatId = groupBy(fees, fee => fee.flatId);
  const flats = await getFlats(context, [...feesByFlatId.keys()]);
  await notifyFlatResidents(
    context,
    flats.flatMap(
      flat => feesByFlatId.get(flat.id)?.map(fee => buildLateFeeMessage(flat, fee)) ?? [],
    ),
  );
}
