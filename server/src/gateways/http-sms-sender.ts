import type { SmsSender } from './sms-sender.ts';

export interface HttpSmsSenderOptions {
  urlTemplate: string;
  method: 'GET' | 'POST';
  headers: Record<string, string>;
  bodyFormat: 'json' | 'form';
  bodyTemplate?: string;
  /** Tested against the response body, because some gateways report a refusal with status 200. */
  successPattern?: RegExp;
  timeoutMs: number;
  messageTemplate: string;
}

const BODY_FORMATS = {
  json: {
    contentType: 'application/json',
    escapeValue: (value: string) => JSON.stringify(value).slice(1, -1),
  },
  form: { contentType: 'application/x-www-form-urlencoded', escapeValue: encodeURIComponent },
};

function renderTemplate(
  template: string,
  values: Map<string, string>,
  escapeValue: (value: string) => string,
): string {
  return template.replace(/\{\{(\w+)\}\}/g, (placeholder, name: string) => {
    const value = values.get(name);
    return value === undefined ? placeholder : escapeValue(value);
  });
}

function buildRequest(options: HttpSmsSenderOptions, phone: string, code: string): Request {
  const values = new Map([
    ['phone', phone],
    ['phoneDigits', phone.replace('+', '')],
    ['code', code],
    ['message', options.messageTemplate.replaceAll('{{code}}', code)],
  ]);
  const url = renderTemplate(options.urlTemplate, values, encodeURIComponent);
  const headers = new Headers(options.headers);
  if (options.method === 'GET' || options.bodyTemplate === undefined) {
    return new Request(url, { method: options.method, headers });
  }

  const { contentType, escapeValue } = BODY_FORMATS[options.bodyFormat];
  headers.set('content-type', contentType);
  const body = renderTemplate(options.bodyTemplate, values, escapeValue);
  return new Request(url, { method: options.method, headers, body });
}

/** Never retries: a request that timed out may already have sent the SMS. */
export function createHttpSmsSender(options: HttpSmsSenderOptions): SmsSender {
  return {
    async sendCode(phone, code) {
      const response = await fetch(buildRequest(options, phone, code), {
        signal: AbortSignal.timeout(options.timeoutMs),
        redirect: 'error',
      });
      const responseBody = await response.text();

      if (!response.ok) {
        throw new Error(`SMS gateway returned status ${response.status}`);
      }
      if (options.successPattern && !options.successPattern.test(responseBody)) {
        throw new Error('SMS gateway response does not match SMS_GATEWAY_SUCCESS_PATTERN');
      }
    },
  };
}
