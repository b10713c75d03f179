import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement } from 'react';
import { ActionSheet, type SheetAction } from './ActionSheet';
import { IconButton } from './IconButton';

interface MenuButtonProps {
  /** Also the title of the menu. */
  label: string;
  actions: SheetAction[];
  isLoading?: boolean;
}

export function MenuButton({ label, actions, isLoading }: MenuButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Ellipsis}
        variant="plain"
        label={label}
        isLoading={isLoading}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={label} actions={actions} />
    </>
  );
}
