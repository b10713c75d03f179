import { useMutation } from '@tanstack/react-query';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmAction } from '../../../components/ConfirmDialog';
import { MenuButton } from '../../../components/MenuButton';
import { showErrorNotice, showNotice } from '../../../components/Notice';
import { useGatedAction } from '../../auth/useGatedAction';

interface OwnContentMenuProps {
  /** Selects the texts. */
  section: 'post' | 'comments';
  contentId: string;
  onEdit(): void;
  deleteContent(): Promise<unknown>;
}

export function getDeletionKey(contentId: string): string[] {
  return ['deleteContent', contentId];
}

export function OwnContentMenu({
  section,
  contentId,
  onEdit,
  deleteContent,
}: OwnContentMenuProps): ReactElement {
  const { t } = useTranslation();
  const editContent = useGatedAction('poster', t('community.signInToJoin'), onEdit, `edit:${contentId}`);
  const deletion = useMutation({
    mutationKey: getDeletionKey(contentId),
    mutationFn: deleteContent,
    onSuccess: () => showNotice({ message: t(`community.${section}.deleted`) }),
    onError: showErrorNotice,
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t(`community.${section}.deleteTitle`),
      message: t(`community.${section}.deleteMessage`),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  const actions = [
    { label: t(`community.${section}.edit`), icon: Pencil, onPress: editContent },
    {
      label: t(`community.${section}.delete`),
      icon: Trash,
      isDestructive: true,
      onPress: () => void confirmDeletion(),
    },
  ];
  return (
    <MenuButton label={t(`community.${section}.options`)} actions={actions} isLoading={deletion.isPending} />
  );
}
