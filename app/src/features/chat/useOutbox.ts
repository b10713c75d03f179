import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { showErrorNotice } from '../../components/Notice';
import { useStoredState, type StoredStateDefinition } from '../../services/storedState';
import { outboxEntrySchema, type OutboxEntry } from './outboxEntry';

const OUTBOX_STATE: StoredStateDefinition<OutboxEntry[]> = {
  name: 'chatOutbox',
  schema: z.array(outboxEntrySchema),
  defaultValue: [],
  scope: 'user',
};

interface Outbox {
  /** Of every conversation, in sending order. */
  entries: OutboxEntry[];
  /** With the `id` of a failed entry, moves that entry to the end of the queue. */
  queueMessage(conversationId: string, text: string, id?: string): void;
  settleEntry(id: string, error: OutboxEntry['error']): void;
  removeEntries(isRemoved: (entry: OutboxEntry) => boolean): void;
}

/** The messages that the user has sent and the thread's listener has not yet delivered. It survives a restart. */
export function useOutbox(): Outbox {
  const { value: entries, updateValue } = useStoredState(OUTBOX_STATE);

  function updateEntries(getNextEntries: (currentEntries: OutboxEntry[]) => OutboxEntry[]): void {
    updateValue(getNextEntries).catch(showErrorNotice);
  }

  return {
    entries,
    queueMessage: (conversationId, text, id = randomUUID()) =>
      updateEntries((currentEntries) => [
        ...currentEntries.filter((entry) => entry.id !== id),
        { id, conversationId, text, queuedAt: Date.now(), status: 'sending', error: null },
      ]),
    settleEntry: (id, error) =>
      updateEntries((currentEntries) =>
        currentEntries.map((entry) =>
          entry.id === id ? { ...entry, status: error ? 'failed' : 'sent', error } : entry,
        ),
      ),
    removeEntries: (isRemoved) =>
      updateEntries((currentEntries) => currentEntries.filter((entry) => !isRemoved(entry))),
  };
}
