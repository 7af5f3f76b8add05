import { formatAmount } from '../../common/formatting.ts';
import type { Message } from '../notifications/notify.ts';
import type { ShareAmount, Split } from './schemas.ts';

const TITLES = {
  added: { en: 'New split', hi: 'नया बँटवारा', te: 'కొత్త పంపకం' },
  changed: { en: 'Split changed', hi: 'बँटवारा बदला गया', te: 'పంపకం మారింది' },
  cancelled: { en: 'Your share was cancelled', hi: 'आपका हिस्सा रद्द हुआ', te: 'మీ వాటా రద్దయింది' },
  settled: { en: 'Your share is settled', hi: 'आपका हिस्सा चुकता हुआ', te: 'మీ వాటా తీరింది' },
  reopened: {
    en: 'Your share is pending again',
    hi: 'आपका हिस्सा फिर से बाकी है',
    te: 'మీ వాటా మళ్లీ బాకీ ఉంది',
  },
};

export function buildShareMessage(
  change: keyof typeof TITLES,
  split: Pick<Split, 'id' | 'title'>,
  share: ShareAmount,
): Message & { userId: string } {
  const titles = TITLES[change];
  const rupees = formatAmount(share.amount);
  const texts = {
    en: { title: titles.en, body: `${split.title} · Your share: ${rupees}` },
    hi: { title: titles.hi, body: `${split.title} · आपका हिस्सा: ${rupees}` },
    te: { title: titles.te, body: `${split.title} · మీ వాటా: ${rupees}` },
  };

  // The participant of a cancelled share can no longer open the split.
  return change === 'cancelled'
    ? { userId: share.userId, target: 'home', texts }
    : { userId: share.userId, target: 'split', targetId: split.id, texts };
}
