import { useTranslation } from 'react-i18next';
import { useDisplayName } from '../safety/useDisplayName';

/** The group's title, or else the peer's name, which is empty while it loads. */
export function useConversationTitle(groupTitle: string | null, peerId: string | null): string {
  const { t } = useTranslation();
  const peerName = useDisplayName(peerId) ?? '';
  return groupTitle ?? (peerId === null ? t('safety.formerMember') : peerName);
}
