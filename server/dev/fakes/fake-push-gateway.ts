import type { PushGateway } from '../../src/gateways/push-gateway.ts';

export interface SentPush {
  title: string;
  body: string;
}

/** Records each push, and forwards it so that an open preview still refreshes. */
export class FakePushGateway implements PushGateway {
  private readonly pushes: (SentPush & { userId: string })[] = [];

  constructor(private readonly delegate: PushGateway) {}

  register(token: string, userId: string): Promise<void> {
    return this.delegate.register(token, userId);
  }

  send(userId: string, title: string, body: string): Promise<void> {
    this.pushes.push({ userId, title, body });
    return this.delegate.send(userId, title, body);
  }

  listPushes(userId: string): SentPush[] {
    return this.pushes
      .filter(push => push.userId === userId)
      .map(({ title, body }) => ({ title, body }));
  }
}
