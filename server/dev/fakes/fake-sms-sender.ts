import type { SmsSender } from '../../src/gateways/sms-sender.ts';

export interface SentSms {
  phone: string;
  code: string;
}

export class FakeSmsSender implements SmsSender {
  readonly messages: SentSms[] = [];
  onSend: (message: SentSms) => void = () => {};

  sendCode(phone: string, code: string): Promise<void> {
    this.messages.push({ phone, code });
    this.onSend({ phone, code });
    return Promise.resolve();
  }

  findLatestMessage(phone?: string): SentSms | undefined {
    return this.messages.findLast(message => phone === undefined || message.phone === phone);
  }
}
