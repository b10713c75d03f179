import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../components/ActionSheet';
import { IconButton } from '../../components/IconButton';
import { useAppNavigation } from '../../navigation/routes';
import { useDisplayName } from '../safety/useDisplayName';
import { useSafetyActions } from '../safety/useSafetyActions';

/** Report and Block, for another member's photo. */
export function PhotoMenu({ photoId, ownerId }: { photoId: string; ownerId: string | null }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const displayName = useDisplayName(ownerId);
  const owner = ownerId !== null && displayName !== undefined ? { id: ownerId, displayName } : null;
  // The viewer closes first, because either action can remove the photo that it shows.
  const actions = useSafetyActions({ type: 'photo', id: photoId, parentId: null }, owner).map((action) => ({
    ...action,
    onPress() {
      navigation.goBack();
      action.onPress();
    },
  }));
  return (
    <>
      <IconButton icon={Ellipsis} label={t('photos.viewer.options')} onPress={() => setIsOpen(true)} />
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('photos.viewer.options')}
        actions={actions}
      />
    </>
  );
}
