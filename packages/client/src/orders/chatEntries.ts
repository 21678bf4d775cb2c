import type { EpochMs, Stop } from '@oriole/domain';
import type { ChatMessage } from './useChat';

export type ChatEntry =
  | { kind: 'message'; id: string; time: EpochMs; message: ChatMessage }
  | { kind: 'stop'; id: string; time: EpochMs; stop: Stop };

/** The messages, with each finished stop placed among them by time. */
export function listChatEntries(messages: readonly ChatMessage[], stops: readonly Stop[]): ChatEntry[] {
  const messageEntries = messages.map((message): ChatEntry => ({
    kind: 'message',
    id: message.id,
    time: message.sentAt,
    message,
  }));
  const stopEntries = stops.flatMap((stop): ChatEntry[] =>
    stop.doneAt === null ? [] : [{ kind: 'stop', id: stop.id, time: stop.doneAt, stop }],
  );
  return [...messageEntries, ...stopEntries].sort((a, b) => a.time - b.time);
}
