import { MAX_COMMENT_LENGTH, type Post } from '@kinroam/domain/community';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Banner } from '../../../components/Banner';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { MessageInputBar } from '../../../components/MessageInputBar';
import { useAccess } from '../../auth/useAccess';
import type { CommentForm } from './useCommentForm';

interface CommentInputProps {
  post: Post;
  form: CommentForm;
  isDisconnected: boolean;
  ref: Ref<TextInput>;
}

export function CommentInput({ post, form, isDisconnected, ref }: CommentInputProps): ReactElement {
  const { t } = useTranslation();
  const { reason } = useAccess('poster');

  function getDisabledNotice(): string | null {
    if (reason !== null) return t(`errors.${reason}`);
    if (post.status !== 'visible') return t('community.comments.closed');
    return isDisconnected ? t('community.comments.offline') : null;
  }

  const cancelAction = { label: t('common.cancel'), onPress: () => form.setEditedComment(null) };
  return (
    <>
      <ErrorBanner error={form.error} />
      {form.isEditing && (
        <Banner
          tone="neutral"
          icon={Pencil}
          message={t('community.comments.editing')}
          action={cancelAction}
        />
      )}
      <MessageInputBar
        ref={ref}
        label={t('community.comments.input')}
        sendLabel={t(form.isEditing ? 'common.save' : 'community.comments.send')}
        value={form.text}
        onChangeText={form.setText}
        onSend={form.submitComment}
        characterLimit={MAX_COMMENT_LENGTH}
        isSending={form.isSaving}
        disabledNotice={getDisabledNotice()}
      />
    </>
  );
}
