import { MAX_POST_LENGTH } from '@kinroam/domain/community';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { FormTextField } from '../../../components/FormTextField';
import { IconButton } from '../../../components/IconButton';
import { ListGroup } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/SectionHeader';
import { formatNumber } from '../../../format/numbers';
import { useRouteParams } from '../../../navigation/routes';
import { useIsOnline } from '../../../services/connectivity';
import { PhotoField } from '../../photos/PhotoField';
import { GroupField, PlaceField } from './PostFields';
import { usePostDraft } from './usePostDraft';
import { usePostForm, type PostForm } from './usePostForm';

function ComposerFooter({ form, label }: { form: PostForm; label: string }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { isLoaded, unconfirmedCount } = form.photos;

  function renderBanner(): ReactElement {
    if (!isOnline) return <Banner icon={CloudOff} message={t('community.composer.offline')} />;
    if (unconfirmedCount > 0)
      return <Banner message={t('photos.confirmBeforePosting', { count: unconfirmedCount })} />;
    return <ErrorBanner error={form.error} />;
  }

  return (
    <>
      {renderBanner()}
      <Button
        label={label}
        isLoading={form.isSaving}
        isDisabled={!isOnline || !isLoaded || unconfirmedCount > 0}
        onPress={form.submitPost}
      />
    </>
  );
}

function PostComposer(): ReactElement {
  const { t } = useTranslation();
  const { post, groupId } = useRouteParams<'PostComposer'>();
  const form = usePostForm(post, groupId);
  const { control, isSaving } = form;

  const discardButton = form.hasDraft && (
    <IconButton
      icon={Trash}
      label={t('community.composer.discard')}
      isDisabled={isSaving}
      onPress={form.confirmDiscard}
    />
  );
  return (
    <Screen
      title={t(post ? 'community.post.edit' : 'community.feed.newPost')}
      actions={discardButton}
      footer={<ComposerFooter form={form} label={t(post ? 'common.save' : 'community.composer.post')} />}
    >
      <FormTextField
        control={control}
        name="text"
        label={t('community.composer.text')}
        placeholder={t('community.composer.textPlaceholder')}
        hint={t('community.composer.textHint')}
        invalidMessage={t('community.composer.textInvalid', { maximum: formatNumber(MAX_POST_LENGTH) })}
        characterLimit={MAX_POST_LENGTH}
        editable={!isSaving}
        multiline
      />
      <ListGroup>
        <GroupField control={control} isDisabled={isSaving} />
        <PlaceField control={control} isDisabled={isSaving} />
      </ListGroup>
      <Section title={t('community.composer.photos')}>
        <PhotoField field={form.photos} isDisabled={isSaving} />
      </Section>
    </Screen>
  );
}

export function PostComposerScreen(): ReactNode {
  const { post } = useRouteParams<'PostComposer'>();
  return usePostDraft(post).isLoaded && <PostComposer />;
}
