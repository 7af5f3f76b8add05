import type { Clock } from './common/clock.ts';
import type { AppConfig } from './config.ts';
import type { Database } from './database/connection.ts';
import type { FileStorage } from './gateways/file-storage.ts';
import type { PushGateway } from './gateways/push-gateway.ts';
import type { SmsSender } from './gateways/sms-sender.ts';

export interface Dependencies {
  config: AppConfig;
  database: Database;
  clock: Clock;
  smsSender: SmsSender;
  pushGateway: PushGateway;
  fileStorage: FileStorage;
}

declare module 'fastify' {
  interface FastifyInstance {
    dependencies: Dependencies;
  }
}
