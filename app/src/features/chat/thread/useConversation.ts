import { getErrorReason, OperationError } from '@kinroam/domain/callable';
import { conversationSchema, type Conversation } from '@kinroam/domain/chat';
import { doc, getDoc, onSnapshot, type Firestore } from 'firebase/firestore';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../../../services/services';
import { useCachedQuery, type CachedQuery } from '../../../services/useCachedQuery';
import { runFirebaseRequest } from '../../auth/runFirebaseRequest';

async function fetchConversation(firestore: Firestore, conversationId: string): Promise<Conversation> {
  try {
    const snapshot = await runFirebaseRequest(getDoc(doc(firestore, 'conversations', conversationId)));
    return conversationSchema.parse(snapshot.data());
  } catch (error) {
    // The rules refuse an absent conversation and somebody else's alike.
    if (getErrorReason(error) !== 'not_owner') throw error;
    throw new OperationError('not_found', `Conversation ${conversationId} is not readable.`);
  }
}

/** A conversation in real time, and its last known copy offline. */
export function useConversation(conversationId: string): CachedQuery<Conversation> {
  const { firestore } = useServices();
  const query = useCachedQuery({
    queryKey: ['conversation', conversationId],
    schema: conversationSchema,
    fetchData: () => fetchConversation(firestore, conversationId),
  });

  // While a listener is attached, `getDoc` answers from it without another read.
  const refetch = useEffectEvent(query.refetch);
  useEffect(
    () =>
      onSnapshot(
        doc(firestore, 'conversations', conversationId),
        () => refetch(),
        () => refetch(),
      ),
    [firestore, conversationId],
  );
  return query;
}
