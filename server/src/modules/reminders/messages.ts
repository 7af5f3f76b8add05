import { formatAmount } from '../../common/formatting.ts';
import { buildDuesMessage, type FlatMessage } from '../dues/messages.ts';
import type { UnpaidFlat } from '../overdue/schemas.ts';

export function buildReminderMessage({
  flatId,
  flatLabel,
  unpaidAmount,
  prepaidAmount,
}: UnpaidFlat): FlatMessage {
  const rupees = formatAmount(unpaidAmount - prepaidAmount);

  return buildDuesMessage(flatId, {
    en: { title: 'Payment reminder', body: `${rupees} is due for ${flatLabel}.` },
    hi: { title: 'भुगतान का रिमाइंडर', body: `${flatLabel} के ${rupees} बाकी हैं।` },
    te: { title: 'చెల్లింపు రిమైండర్', body: `${flatLabel}కు ${rupees} చెల్లించాలి.` },
  });
}
