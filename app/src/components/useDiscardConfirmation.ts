import { usePreventRemove } from '@react-navigation/native';
import { useAppNavigation } from '../navigation/routes';
import { confirmAction } from './ConfirmDialog';

interface DiscardTexts {
  title: string;
  confirmLabel: string;
  cancelLabel: string;
}

/** Asks before the screen is left, by any button or gesture, while `hasUnsavedChanges`. */
export function useDiscardConfirmation(hasUnsavedChanges: boolean, texts: DiscardTexts): void {
  const navigation = useAppNavigation();
  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (await confirmAction({ ...texts, isDestructive: true })) navigation.dispatch(data.action);
  });
}
