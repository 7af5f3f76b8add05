import type { Database } from '../src/database/connection.ts';
import type { Dependencies } from '../src/dependencies.ts';
import { createPostgresPushGateway } from '../src/gateways/postgres-push-gateway.ts';
import { AdjustableClock } from './fakes/adjustable-clock.ts';
import { FakePushGateway } from './fakes/fake-push-gateway.ts';
import { FakeSmsSender } from './fakes/fake-sms-sender.ts';
import { createMemoryFileStorage } from './fakes/memory-file-storage.ts';

export interface DevDependencies extends Dependencies {
  clock: AdjustableClock;
  smsSender: FakeSmsSender;
  pushGateway: FakePushGateway;
}

export function createDevDependencies(
  database: Database,
  fileStorage = createMemoryFileStorage(),
): DevDependencies {
  return {
    config: {
      logLevel: process.env.LOG_LEVEL ?? 'warn',
      trustedProxies: 'loopback',
      smsCodeSecret: 'development-only-sms-code-secret',
      foreignSmsDailyLimit: 100,
    },
    database,
    clock: new AdjustableClock(),
    smsSender: new FakeSmsSender(),
    pushGateway: new FakePushGateway(createPostgresPushGateway(database)),
    fileStorage,
  };
}
