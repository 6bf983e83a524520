import type { ReactElement } from 'react';

import type { IconName } from '@/ui/Icon';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';
import { Sheet } from '@/ui/Sheet';

export interface MenuAction {
  label: string;
  icon: IconName;
  onPress: () => void;
  subtitle?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** When defined, the action is one of a set of choices and draws a radio indicator. */
  isSelected?: boolean;
}

interface ActionMenuSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  actions: readonly MenuAction[];
}

export function ActionMenuSheet({ actions, ...sheetProps }: ActionMenuSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <RowGroup>
        {actions.map(({ label, onPress, ...rowProps }, index) => (
          <ListRow
            key={index}
            {...rowProps}
            title={label}
            role={rowProps.isSelected === undefined ? 'button' : 'radio'}
            iconTone={rowProps.isSelected ? 'accent' : 'neutral'}
            hasChevron={false}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
