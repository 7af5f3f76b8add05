import type { Database } from '../src/database/connection.ts';
import type { Dependencies } from '../src/dependencies.ts';
import { AdjustableClock } from './fakes/adjustable-clock.ts';
import { FakeSmsSender } from './fakes/fake-sms-sender.ts';

export interface DevDependencies extends Dependencies {
  clock: AdjustableClock;
  smsSender: FakeSmsSender;
}

export function createDevDependencies(database: Database): DevDependencies {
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
  };
}
