import { formatAmount } from '../../common/formatting.ts';
import type { Message } from '../notifications/notify.ts';
import type { PaymentDetail } from './schemas.ts';

const TITLES = {
  recorded: { en: 'Payment received', hi: 'भुगतान मिल गया', te: 'చెల్లింపు అందింది' },
  changed: { en: 'Payment corrected', hi: 'भुगतान में सुधार हुआ', te: 'చెల్లింపును సరిచేశారు' },
  deleted: { en: 'Payment cancelled', hi: 'भुगतान रद्द हुआ', te: 'చెల్లింపు రద్దయింది' },
};

export function buildPaymentMessage(
  change: keyof typeof TITLES,
  payment: Pick<PaymentDetail, 'id' | 'flatId' | 'flatLabel' | 'amount' | 'receiptNumber'>,
): Message & { flatId: string } {
  const { id, flatId, flatLabel, amount, receiptNumber } = payment;
  const titles = TITLES[change];
  const rupees = formatAmount(amount);

  return {
    flatId,
    target: 'payment',
    targetId: id,
    texts: {
      en: { title: titles.en, body: `${rupees} for ${flatLabel}. Receipt ${receiptNumber}.` },
      hi: { title: titles.hi, body: `${flatLabel} के ${rupees}। रसीद ${receiptNumber}।` },
      te: { title: titles.te, body: `${flatLabel}కు ${rupees}. రసీదు ${receiptNumber}.` },
    },
  };
}
