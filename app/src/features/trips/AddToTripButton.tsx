import type { PlaceSnapshot } from '@kinroam/domain/places';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { useGatedAction } from '../auth/useGatedAction';
import { AddToTripSheet } from './AddToTripSheet';

interface AddToTripButtonProps {
  place: PlaceSnapshot;
  /** An icon alone, for a card. */
  isCompact?: boolean;
}

export function AddToTripButton({ place, isCompact }: AddToTripButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = useGatedAction('writer', t('trips.add.signIn'), () => setIsSheetOpen(true), place.id);
  const buttonProps = { icon: Plus, label: t('trips.add.button'), onPress: openSheet };
  return (
    <>
      {isCompact ? <IconButton {...buttonProps} /> : <Button {...buttonProps} />}
      {isSheetOpen && <AddToTripSheet place={place} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
