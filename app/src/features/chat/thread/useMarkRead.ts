import { getConversationNotificationId } from '@kinroam/domain/chat';
import { useFocusEffect } from '@react-navigation/native';
import { onlineManager } from '@tanstack/react-query';
import { deleteDoc, doc, updateDoc } from 'firebase/firestore';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../../services/services';

/** Clears the unread count and the inbox entry when the thread enters and leaves view, not for each message. */
export function useMarkRead(conversationId: string, userId: string, isEnabled: boolean): void {
  const { firestore } = useServices();
  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) return;
      function markRead(): void {
        // A queued write would also clear the messages that arrive before it is sent.
        if (!onlineManager.isOnline()) return;
        const summary = doc(firestore, 'users', userId, 'conversationSummaries', conversationId);
        // No summary exists before the first message, or after leaving.
        updateDoc(summary, { unreadCount: 0 }).catch(() => undefined);
        const notificationId = getConversationNotificationId(conversationId);
        // After a failure the entry stays in the inbox, where it can still be marked as read.
        deleteDoc(doc(firestore, 'users', userId, 'inbox', notificationId)).catch(() => undefined);
      }

      markRead();
      const subscription = AppState.addEventListener('change', markRead);
      return () => {
        subscription.remove();
        markRead();
      };
    }, [firestore, userId, conversationId, isEnabled]),
  );
}
