import { formatAmount, formatDate, formatMonth } from '../../common/formatting.ts';
import type { Message } from '../notifications/notify.ts';
import type { WaterBillDetail } from './schemas.ts';

type FlatMessage = Message & { flatId: string };

/** A flat whose share is 0 gets no message. */
function buildShareMessages(
  bill: WaterBillDetail,
  buildTexts: (flatLabel: string, rupees: string) => Message['texts'],
): FlatMessage[] {
  return bill.shares
    .filter(share => share.amount > 0)
    .map(({ flatId, flatLabel, amount }) => ({
      flatId,
      target: 'water',
      targetId: flatId,
      texts: buildTexts(flatLabel, formatAmount(amount)),
    }));
}

export function buildChargeMessages(bill: WaterBillDetail): FlatMessage[] {
  const { month, dueDate } = bill;
  return buildShareMessages(bill, (flatLabel, rupees) => ({
    en: {
      title: `Water charge for ${formatMonth(month, 'en')}`,
      body: `${rupees} for ${flatLabel}. Pay by ${formatDate(dueDate, 'en')}.`,
    },
    hi: {
      title: `${formatMonth(month, 'hi')} का पानी का बिल`,
      body: `${flatLabel} के ${rupees}। ${formatDate(dueDate, 'hi')} तक भरें।`,
    },
    te: {
      title: `${formatMonth(month, 'te')} నీటి బిల్లు`,
      body: `${flatLabel}కు ${rupees}. ${formatDate(dueDate, 'te')} లోపు చెల్లించండి.`,
    },
  }));
}

export function buildReversalMessages(bill: WaterBillDetail): FlatMessage[] {
  const { month } = bill;
  return buildShareMessages(bill, (flatLabel, rupees) => ({
    en: {
      title: `Water charge for ${formatMonth(month, 'en')} cancelled`,
      body: `${rupees} for ${flatLabel} is no longer due. Anything paid for it counts toward your other dues.`,
    },
    hi: {
      title: `${formatMonth(month, 'hi')} का पानी का बिल रद्द हुआ`,
      body: `${flatLabel} के ${rupees} अब नहीं देने हैं। भरी हुई रकम आपके दूसरे बकाये में गिनी जाएगी।`,
    },
    te: {
      title: `${formatMonth(month, 'te')} నీటి బిల్లు రద్దయింది`,
      body: `${flatLabel}కు ${rupees} ఇక కట్టనక్కర్లేదు. ఇప్పటికే కట్టినది మీ ఇతర బకాయిలకు జమ అవుతుంది.`,
    },
  }));
}
