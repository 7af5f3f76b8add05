import { z } from 'zod';
import { DEFAULT_POOL_SIZE } from './database/connection.ts';
import type { HttpSmsSenderOptions } from './gateways/http-sms-sender.ts';

export interface AppConfig {
  logLevel: string;
  /** Comma-separated addresses or CIDR ranges whose `X-Forwarded-For` header is trusted. */
  trustedProxies: string;
  smsCodeSecret: string;
  foreignSmsDailyLimit: number;
}

export interface ServerConfig extends AppConfig {
  databaseUrl: string;
  databasePoolSize: number;
  filesDirectory: string;
  host: string;
  port: number;
  smsGateway: HttpSmsSenderOptions;
}

/** The job worker can hold four connections, and requests need at least one more. */
const MIN_POOL_SIZE = 5;

function createParsedStringSchema<Value>(
  parseText: (text: string) => Value,
  message: string,
): z.ZodType<Value, string> {
  return z.string().transform((text, context) => {
    try {
      return parseText(text);
    } catch {
      context.addIssue(message);
      return z.NEVER;
    }
  });
}

const jsonSchema = createParsedStringSchema<unknown>(JSON.parse, 'Expected JSON');
const patternSchema = createParsedStringSchema(RegExp, 'Expected a regular expression');

const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(MIN_POOL_SIZE).default(DEFAULT_POOL_SIZE),
  FILES_DIRECTORY: z.string().min(1),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  TRUSTED_PROXIES: z.string().default('loopback'),
  SMS_CODE_SECRET: z.string().min(32),
  SMS_GATEWAY_URL: z.string().regex(/^https?:\/\//),
  SMS_GATEWAY_METHOD: z.enum(['GET', 'POST']).default('POST'),
  SMS_GATEWAY_HEADERS: jsonSchema.pipe(z.record(z.string(), z.string())).default({}),
  SMS_GATEWAY_BODY_FORMAT: z.enum(['json', 'form']).default('json'),
  SMS_GATEWAY_BODY_TEMPLATE: z.string().optional(),
  SMS_GATEWAY_SUCCESS_PATTERN: patternSchema.optional(),
  SMS_GATEWAY_TIMEOUT_MS: z.coerce.number().int().positive().default(8_000),
  SMS_MESSAGE_TEMPLATE: z.string().includes('{{code}}'),
  FOREIGN_SMS_DAILY_LIMIT: z.coerce.number().int().min(0).default(100),
});

/** A gateway can return 200 for a request that contains no recipient or code. */
function assertSmsPlaceholders(variables: z.infer<typeof environmentSchema>): void {
  const bodyTemplate =
    variables.SMS_GATEWAY_METHOD === 'POST' && variables.SMS_GATEWAY_BODY_TEMPLATE;
  const templates = `${variables.SMS_GATEWAY_URL} ${bodyTemplate || ''}`;

  if (!/\{\{phone(Digits)?\}\}/.test(templates) || !/\{\{(code|message)\}\}/.test(templates)) {
    throw new Error(
      'SMS_GATEWAY_URL, or the SMS_GATEWAY_BODY_TEMPLATE of a POST, must contain ' +
        '{{phone}} or {{phoneDigits}}, and {{message}} or {{code}}',
    );
  }
}

/** Throws an error that names every missing or invalid variable. */
export function parseConfig(environment: NodeJS.ProcessEnv): ServerConfig {
  const { data: variables, error } = environmentSchema.safeParse(environment);
  if (error) {
    throw new Error(`Invalid environment variables:\n${z.prettifyError(error)}`);
  }

  assertSmsPlaceholders(variables);

  return {
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    filesDirectory: variables.FILES_DIRECTORY,
    host: variables.HOST,
    port: variables.PORT,
    logLevel: variables.LOG_LEVEL,
    trustedProxies: variables.TRUSTED_PROXIES,
    smsCodeSecret: variables.SMS_CODE_SECRET,
    foreignSmsDailyLimit: variables.FOREIGN_SMS_DAILY_LIMIT,
    smsGateway: {
      urlTemplate: variables.SMS_GATEWAY_URL,
      method: variables.SMS_GATEWAY_METHOD,
      headers: variables.SMS_GATEWAY_HEADERS,
      bodyFormat: variables.SMS_GATEWAY_BODY_FORMAT,
      bodyTemplate: variables.SMS_GATEWAY_BODY_TEMPLATE,
      successPattern: variables.SMS_GATEWAY_SUCCESS_PATTERN,
      timeoutMs: variables.SMS_GATEWAY_TIMEOUT_MS,
      messageTemplate: variables.SMS_MESSAGE_TEMPLATE,
    },
  };
}
