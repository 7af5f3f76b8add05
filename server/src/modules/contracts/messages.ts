import type { CalendarDate } from '../../common/calendar.ts';
import { formatDate } from '../../common/formatting.ts';
import type { Message } from '../notifications/notify.ts';
import type { Contract } from './schemas.ts';

const TITLES = {
  ending: { en: 'Contract ending soon', hi: 'कॉन्ट्रैक्ट खत्म होने वाला है', te: 'కాంట్రాక్ట్ త్వరలో ముగుస్తుంది' },
  ended: { en: 'Contract has ended', hi: 'कॉन्ट्रैक्ट खत्म हो गया', te: 'కాంట్రాక్ట్ ముగిసింది' },
};

export function buildContractReminder(
  { id, title, endDate }: Pick<Contract, 'id' | 'title' | 'endDate'>,
  today: CalendarDate,
): Message {
  const titles = endDate < today ? TITLES.ended : TITLES.ending;

  return {
    target: 'contract',
    targetId: id,
    texts: {
      en: { title: titles.en, body: `${title}: last day ${formatDate(endDate, 'en')}.` },
      hi: { title: titles.hi, body: `${title}: आखिरी दिन ${formatDate(endDate, 'hi')}।` },
      te: { title: titles.te, body: `${title}: చివరి రోజు ${formatDate(endDate, 'te')}.` },
    },
  };
}
