import type { Message } from '../notifications/notify.ts';

export function buildHandoverMessage(successorName: string | null): Message {
  return {
    target: 'home',
    texts: {
      en: {
        title: 'The books were handed over',
        body: `${successorName ?? 'A new admin'} now looks after the building's accounts.`,
      },
      hi: {
        title: 'हिसाब सौंप दिया गया',
        body: `बिल्डिंग का हिसाब अब ${successorName ?? 'नए एडमिन'} के पास है।`,
      },
      te: {
        title: 'లెక్కలు అప్పగించారు',
        body: `బిల్డింగ్ లెక్కలను ఇకపై ${successorName ?? 'కొత్త అడ్మిన్'} చూసుకుంటారు.`,
      },
    },
  };
}
