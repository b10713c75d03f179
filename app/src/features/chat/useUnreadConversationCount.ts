export function useUnreadConversationCount(): number {
  return 0;
}
