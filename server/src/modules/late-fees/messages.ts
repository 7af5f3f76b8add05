import type { Month } from '../../common/calendar.ts';
import { formatAmount, formatMonth } from '../../common/formatting.ts';
import { buildDuesMessage, type FlatMessage } from '../dues/messages.ts';

export function buildLateFeeMessage(
  flat: { id: string; label: string },
  { month, amount }: { month: Month; amount: number },
): FlatMessage {
  const rupees = formatAmount(amount);

  return buildDuesMessage(flat.id, {
    en: {
      title: 'Late fee added',
      body: `${rupees} for ${flat.label}. The ${formatMonth(month, 'en')} dues were not paid on time.`,
    },
    hi: {
      title: 'लेट फ़ीस लगी',
      body: `${flat.label} पर ${rupees}। ${formatMonth(month, 'hi')} का भुगतान समय पर नहीं हुआ।`,
    },
    te: {
      title: 'లేట్ ఫీజు పడింది',
      body: `${flat.label}కు ${rupees}. ${formatMonth(month, 'te')} బకాయి గడువులోగా చెల్లించలేదు.`,
    },
  });
}
