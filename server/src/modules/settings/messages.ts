import type { Message } from '../notifications/notify.ts';

export function buildUpiIdMessage(upiId: string | null): Message {
  return {
    target: 'home',
    texts: {
      en: {
        title: "The building's UPI ID changed",
        body: upiId ? `Pay your dues to ${upiId} from now on.` : 'Do not pay to the old UPI ID.',
      },
      hi: {
        title: 'बिल्डिंग की UPI ID बदल गई',
        body: upiId ? `अब से भुगतान ${upiId} पर करें।` : 'पुरानी UPI ID पर भुगतान न करें।',
      },
      te: {
        title: 'బిల్డింగ్ UPI ID మారింది',
        body: upiId ? `ఇకపై ${upiId}కు చెల్లించండి.` : 'పాత UPI ID కి చెల్లించవద్దు.',
      },
    },
  };
}
