import type { Trip } from '@kinroam/domain/trips';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from '../../../components/ActionSheet';
import { confirmAction } from '../../../components/ConfirmDialog';
import { IconButton } from '../../../components/IconButton';
import { showErrorNotice, showNotice } from '../../../components/Notice';
import { useAppNavigation } from '../../../navigation/routes';
import { useAccess } from '../../auth/useAccess';
import { ShareTripSheet } from '../sharing/ShareTripSheet';
import { deleteTrip } from '../tripActions';
import { DuplicateTripSheet } from './DuplicateTripSheet';

export function TripMenu({ trip, extraActions }: { trip: Trip; extraActions: SheetAction[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isDisabled = !useAccess('writer').isAllowed;
  const [openSheet, setOpenSheet] = useState<'menu' | 'share' | 'duplicate' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('trips.editor.deleteTitle', { title: trip.title }),
      message: t('trips.editor.deleteMessage'),
      confirmLabel: t('trips.editor.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.goBack();
    await deleteTrip(trip.id);
    showNotice({ message: t('trips.editor.deleted') });
  }

  const actions: SheetAction[] = [
    {
      icon: Pencil,
      label: t('trips.editor.edit'),
      isDisabled,
      onPress: () => navigation.navigate('EditTrip', { tripId: trip.id }),
    },
    ...extraActions,
    { icon: Share, label: t('trips.share.title'), onPress: () => setOpenSheet('share') },
    { icon: Copy, label: t('trips.editor.duplicate'), isDisabled, onPress: () => setOpenSheet('duplicate') },
    {
      icon: Trash,
      label: t('trips.editor.delete'),
      isDestructive: true,
      isDisabled,
      onPress: () => confirmDeletion().catch(showErrorNotice),
    },
  ];

  return (
    <>
      <IconButton icon={Ellipsis} label={t('trips.editor.options')} onPress={() => setOpenSheet('menu')} />
      <ActionSheet isOpen={openSheet === 'menu'} onClose={closeSheet} title={trip.title} actions={actions} />
      {openSheet === 'share' && <ShareTripSheet trip={trip} onClose={closeSheet} />}
      {openSheet === 'duplicate' && <DuplicateTripSheet trip={trip} onClose={closeSheet} />}
    </>
  );
}
