import { EventEmitter } from 'node:events';
import pg from 'pg';
import type { Database } from '../database/connection.ts';
import { PUSH_CHANNEL } from './postgres-push-gateway.ts';

/** Receives the pushes of every server process on one dedicated connection. */
export class PushListener {
  private readonly events = new EventEmitter().setMaxListeners(0);
  private connection: { client: pg.Client; listening: Promise<unknown> } | null = null;
  isClosed = false;

  constructor(private readonly database: Database) {}

  /**
   * Calls `onPush` for each push to `userId`, and when the connection ends and pushes may be lost.
   * Returns the function that unsubscribes.
   */
  async subscribe(userId: string, onPush: () => void): Promise<() => void> {
    if (!this.isClosed) {
      this.connection ??= this.openConnection();
      await this.connection.listening;
    }
    if (this.isClosed) {
      onPush();
    }

    this.events.on(userId, onPush);
    return () => this.events.off(userId, onPush);
  }

  async close(): Promise<void> {
    this.isClosed = true;
    await Promise.allSettled([this.connection?.listening]);
    await this.connection?.client.end();
  }

  private openConnection(): NonNullable<PushListener['connection']> {
    const client = new pg.Client(this.database.$client.options);

    client.on('notification', ({ payload: userId = '' }) => this.events.emit(userId));
    client.on('error', () => void client.end());
    client.on('end', () => {
      this.connection = null;
      this.events.eventNames().forEach(userId => this.events.emit(userId));
    });

    return {
      client,
      listening: client.connect().then(() => client.query(`listen ${PUSH_CHANNEL}`)),
    };
  }
}
