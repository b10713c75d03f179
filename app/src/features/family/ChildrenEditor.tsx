import { MAX_CHILD_COUNT, type Child } from '@kinroam/domain/family';
import { useMutation } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmAction } from '../../components/ConfirmDialog';
import { ListGroup, ListRow } from '../../components/ListRow';
import { ChildRow } from './ChildRow';
import { ChildSheet } from './ChildSheet';
import { useFamily, useUpdateFamily } from './useFamily';

interface ChildEdit {
  /** The list when the sheet opened, so that a retry after a timeout cannot add or remove a child twice. */
  children: Child[];
  /** `children.length` for a new child. */
  index: number;
}

function ChildEditSheet({ children, index, onClose }: ChildEdit & { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const updateFamily = useUpdateFamily();
  const childChange = useMutation({
    mutationFn: (replacements: Child[]) =>
      updateFamily({
        children: [...children.slice(0, index), ...replacements, ...children.slice(index + 1)],
      }),
  });

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('family.children.removeTitle'),
      message: t('family.children.removeMessage'),
      confirmLabel: t('family.children.removeLabel'),
      isDestructive: true,
    });
    if (isConfirmed) childChange.mutate([], { onSuccess: onClose });
  }

  const isRemovable = index < children.length && children.length > 1;
  return (
    <ChildSheet
      child={children[index]}
      error={childChange.error}
      isSaving={childChange.isPending}
      onSave={(child) => childChange.mutate([child], { onSuccess: onClose })}
      onRemove={isRemovable ? () => void confirmRemoval() : undefined}
      onClose={onClose}
    />
  );
}

/** Saves each child at once. */
export function ChildrenEditor(): ReactElement {
  const { t } = useTranslation();
  const children = useFamily().family?.children ?? [];
  const [edit, setEdit] = useState<ChildEdit | null>(null);
  return (
    <>
      <ListGroup>
        {children.map((child, index) => (
          <ChildRow key={index} child={child} onPress={() => setEdit({ children, index })} />
        ))}
        {children.length < MAX_CHILD_COUNT && (
          <ListRow
            icon={Plus}
            title={t(children.length === 0 ? 'family.children.add' : 'family.children.addAnother')}
            onPress={() => setEdit({ children, index: children.length })}
          />
        )}
      </ListGroup>
      {edit && <ChildEditSheet {...edit} onClose={() => setEdit(null)} />}
    </>
  );
}
