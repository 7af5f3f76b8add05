import type { CalendarDate } from '../../common/calendar.ts';
import { formatAmount, formatDate } from '../../common/formatting.ts';
import { buildDuesMessage, type FlatMessage } from '../dues/messages.ts';
import type { LevyFlat, NewLevy } from './schemas.ts';

function describeDeadline(
  dueDate: CalendarDate,
  today: CalendarDate,
): Record<keyof FlatMessage['texts'], string> {
  if (dueDate < today) {
    return {
      en: `It was due on ${formatDate(dueDate, 'en')}.`,
      hi: `आखिरी तारीख ${formatDate(dueDate, 'hi')} थी।`,
      te: `గడువు ${formatDate(dueDate, 'te')} న ముగిసింది.`,
    };
  }
  return {
    en: `Pay by ${formatDate(dueDate, 'en')}.`,
    hi: `${formatDate(dueDate, 'hi')} तक भुगतान करें।`,
    te: `${formatDate(dueDate, 'te')} లోగా చెల్లించండి.`,
  };
}

export function buildLevyMessage(
  { id, label }: { id: string; label: string },
  { name, amount, dueDate }: NewLevy,
  today: CalendarDate,
): FlatMessage {
  const rupees = formatAmount(amount);
  const deadline = describeDeadline(dueDate, today);

  return buildDuesMessage(id, {
    en: {
      title: `New charge: ${name}`,
      body: `${rupees} for ${label}. ${deadline.en}`,
    },
    hi: {
      title: `नया चार्ज: ${name}`,
      body: `${label} के ${rupees}। ${deadline.hi}`,
    },
    te: {
      title: `కొత్త ఛార్జీ: ${name}`,
      body: `${label}కు ${rupees}. ${deadline.te}`,
    },
  });
}

export function buildCancellationMessage(
  { flatId, flatLabel }: LevyFlat,
  name: string,
): FlatMessage {
  return buildDuesMessage(flatId, {
    en: {
      title: `Charge cancelled: ${name}`,
      body: `Anything ${flatLabel} paid for it now counts toward other dues.`,
    },
    hi: {
      title: `चार्ज रद्द: ${name}`,
      body: `${flatLabel} ने इसके लिए जो दिया था, वह दूसरे बकाये में गिना जाएगा।`,
    },
    te: { title: `ఛార్జీ రద్దు: ${name}`, body: `దీనికి ${flatLabel} చెల్లించినది ఇతర బకాయిలకు జమ అవుతుంది.` },
  });
}
