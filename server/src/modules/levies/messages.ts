import { formatAmount, formatDate } from '../../common/formatting.ts';
import { buildDuesMessage, type FlatMessage } from '../dues/messages.ts';
import type { LevyFlat, NewLevy } from './schemas.ts';

export function buildLevyMessage(
  { id, label }: { id: string; label: string },
  { name, amount, dueDate }: NewLevy,
): FlatMessage {
  const rupees = formatAmount(amount);

  return buildDuesMessage(id, {
    en: {
      title: `New charge: ${name}`,
      body: `${rupees} for ${label}. Pay by ${formatDate(dueDate, 'en')}.`,
    },
    hi: {
      title: `नया शुल्क: ${name}`,
      body: `${label} के ${rupees}। ${formatDate(dueDate, 'hi')} तक भुगतान करें।`,
    },
    te: {
      title: `కొత్త ఛార్జీ: ${name}`,
      body: `${label} కు ${rupees}. ${formatDate(dueDate, 'te')} లోగా చెల్లించండి.`,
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
      title: `शुल्क रद्द: ${name}`,
      body: `${flatLabel} ने इसके लिए जो दिया था, वह दूसरे बकाये में गिना जाएगा।`,
    },
    te: { title: `ఛార్జీ రద్దు: ${name}`, body: `దీనికి ${flatLabel} చెల్లించినది ఇతర బకాయిలకు జమ అవుతుంది.` },
  });
}
