import type { Clock } from './common/clock.ts';
import type { AppConfig } from './config.ts';
import type { Database } from './database/connection.ts';
import type { SmsSender } from './gateways/sms-sender.ts';

export interface Dependencies {
  config: AppConfig;
  database: Database;
  clock: Clock;
  smsSender: SmsSender;
}

declare module 'fastify' {
  interface FastifyInstance {
    dependencies: Dependencies;
  }
}
