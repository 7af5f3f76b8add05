import type { Message } from '../notifications/notify.ts';

export type FlatMessage = Message & { flatId: string };

/** A message for a flat's residents that opens the flat's dues. */
export function buildDuesMessage(flatId: string, texts: Message['texts']): FlatMessage {
  return { flatId, target: 'dues', targetId: flatId, texts };
}
