import type { ReactElement, ReactNode } from 'react';
import type { IconComponent } from './Icon';
import { ListGroup, ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface SheetAction {
  label: string;
  description?: string;
  icon?: IconComponent;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

interface ActionSheetProps {
  isOpen: boolean;
  onClose(): void;
  title: string;
  actions: readonly SheetAction[];
  /** Shown above the actions. */
  children?: ReactNode;
}

/** A menu. Choosing an action calls `onClose`, then the action. */
export function ActionSheet({ actions, children, ...sheetProps }: ActionSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      {children}
      <ListGroup>
        {actions.map(({ label, description, onPress, ...rowProps }, index) => (
          <ListRow
            key={index}
            {...rowProps}
            title={label}
            subtitle={description}
            trailing={null}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
