import { useFocusEffect } from '@react-navigation/native';
import { onlineManager } from '@tanstack/react-query';
import { doc, updateDoc } from 'firebase/firestore';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../../services/services';

/** Resets the unread count when the thread comes into view and when it leaves it, not for each message. */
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
