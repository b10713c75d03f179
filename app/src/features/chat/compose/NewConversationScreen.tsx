import { MAX_GROUP_MEMBER_COUNT } from '@kinroam/domain/chat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { Spinner } from '../../../components/Spinner';
import { useAppNavigation } from '../../../navigation/routes';
import { GroupAvatar } from '../GroupAvatar';
import { MemberRow } from '../MemberRow';
import { useOpenDirectConversation } from '../useOpenDirectConversation';
import { CandidateSections } from './CandidateSections';

function PeerRow({ memberId }: { memberId: string }): ReactElement {
  const { openConversation, isOpening } = useOpenDirectConversation(memberId, 'replace');
  return (
    <MemberRow
      memberId={memberId}
      onPress={openConversation}
      isDisabled={isOpening}
      trailing={isOpening ? <Spinner /> : undefined}
    />
  );
}

export function NewConversationScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen title={t('chat.compose.newMessage')}>
      <ListGroup>
        <ListRow
          title={t('chat.compose.newGroup')}
          subtitle={t('chat.compose.newGroupHint', { count: MAX_GROUP_MEMBER_COUNT - 1 })}
          leading={<GroupAvatar />}
          onPress={() => navigation.replace('NewGroup')}
        />
      </ListGroup>
      <CandidateSections renderMember={(memberId) => <PeerRow key={memberId} memberId={memberId} />} />
    </Screen>
  );
}
