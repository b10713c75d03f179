import type { TopicGroupId } from '@kinroam/domain/community';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { showNotice } from '../../../components/Notice';
import { useAppNavigation } from '../../../navigation/routes';
import { useAccess } from '../../auth/useAccess';
import { useGatedAction } from '../../auth/useGatedAction';

interface NewPostButtonProps {
  groupId: TopicGroupId | null;
  isDisconnected: boolean;
}

/** When the member cannot post, it stays pressable and tells them why. */
export function NewPostButton({ groupId, isDisconnected }: NewPostButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { reason } = useAccess('poster');
  const openComposer = useGatedAction('poster', t('community.signInToJoin'), () => {
    if (isDisconnected) showNotice({ type: 'info', message: t('community.feed.offline') });
    else navigation.navigate('PostComposer', { post: null, groupId });
  });

  const buttonProps = {
    isPill: true,
    isFloating: true,
    label: t('community.feed.newPost'),
    onPress: openComposer,
  };
  if (reason === 'awaiting_approval') {
    return (
      <Button
        {...buttonProps}
        variant="secondary"
        icon={Hourglass}
        label={t('auth.access.titles.awaiting_approval')}
      />
    );
  }
  if (reason !== null) return <Button {...buttonProps} variant="secondary" icon={Lock} />;
  if (isDisconnected) return <Button {...buttonProps} variant="secondary" icon={CloudOff} />;
  return <Button {...buttonProps} icon={Pencil} />;
}
