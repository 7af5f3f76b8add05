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

/** Omits the error's message, which can contain the URL and with it the phone number and code. */
function describeRequestFailure(error: Error, timeoutMs: number): string {
  if (error.name === 'TimeoutError') {
    return `SMS gateway did not respond within the timeout of ${timeoutMs} ms`;
  }
  const cause = error.cause as NodeJS.ErrnoException | undefined;
  return `Request to SMS_GATEWAY_URL failed with ${cause?.code ?? error.name}`;
}

async function sendRequest(
  options: HttpSmsSenderOptions,
  phone: string,
  code: string,
): Promise<{ response: Response; responseBody: string }> {
  const response = await fetch(buildRequest(options, phone, code), {
    signal: AbortSignal.timeout(options.timeoutMs),
    redirect: 'manual',
  });
  return { response, responseBody: await response.text() };
}

/** Never retries: a request that timed out may already have sent the SMS. */
export function createHttpSmsSender(options: HttpSmsSenderOptions): SmsSender {
  return {
    async sendCode(phone, code) {
      const { response, responseBody } = await sendRequest(options, phone, code).catch(
        (error: Error) => {
          throw new Error(describeRequestFailure(error, options.timeoutMs));
        },
      );

      if (!response.ok) {
        throw new Error(`SMS gateway returned status ${response.status}`);
      }
      if (options.successPattern && !options.successPattern.test(responseBody)) {
        throw new Error('SMS gateway response does not match SMS_GATEWAY_SUCCESS_PATTERN');
      }
    },
  };
}
