import { formatAmount } from '../../common/formatting.ts';
import type { Message } from '../notifications/notify.ts';
import type { Claim } from './schemas.ts';

type AuthorMessage = Message & { userId: string };

export function buildSubmissionMessage({ flatLabel, amount }: Claim): Message {
  const rupees = formatAmount(amount);
  return {
    target: 'claims',
    texts: {
      en: { title: 'Payment to confirm', body: `${flatLabel} marked ${rupees} as paid.` },
      hi: { title: 'भुगतान की पुष्टि करें', body: `${flatLabel} ने ${rupees} भरने की सूचना दी है।` },
      te: { title: 'చెల్లింపును నిర్ధారించండి', body: `${flatLabel} వారు ${rupees} కట్టామని తెలిపారు.` },
    },
  };
}

export function buildConfirmationMessage({
  userId,
  flatLabel,
  amount,
  paymentId,
}: Claim & { paymentId: string }): AuthorMessage {
  const rupees = formatAmount(amount);
  return {
    userId,
    target: 'payment',
    targetId: paymentId,
    texts: {
      en: {
        title: 'Payment confirmed',
        body: `${rupees} for ${flatLabel}. Your receipt is ready.`,
      },
      hi: { title: 'भुगतान की पुष्टि हो गई', body: `${flatLabel} के ${rupees}। आपकी रसीद तैयार है।` },
      te: { title: 'చెల్లింపు నిర్ధారణ అయింది', body: `${flatLabel}కు ${rupees}. మీ రసీదు సిద్ధంగా ఉంది.` },
    },
  };
}

export function buildRejectionMessage(
  { userId, flatId, flatLabel, amount }: Claim,
  reason: string | null,
): AuthorMessage {
  const rupees = formatAmount(amount);
  return {
    userId,
    target: 'dues',
    targetId: flatId,
    texts: {
      en: {
        title: 'Payment not confirmed',
        body: `${rupees} for ${flatLabel}. ${reason ?? 'Please check with the committee.'}`,
      },
      hi: {
        title: 'भुगतान की पुष्टि नहीं हुई',
        body: `${flatLabel} के ${rupees}। ${reason ?? 'कृपया कमेटी से बात करें।'}`,
      },
      te: {
        title: 'చెల్లింపు నిర్ధారణ కాలేదు',
        body: `${flatLabel}కు ${rupees}. ${reason ?? 'దయచేసి కమిటీని అడగండి.'}`,
      },
    },
  };
}
