import type { ReactNode } from 'react';

import { Sheet } from './Sheet';
import { useSheetChoice } from './useSheetChoice';
import { Icon, type IconName } from '../ui/Icon';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { Touchable } from '../ui/Touchable';

export interface SheetAction {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onSelect: () => unknown;
}

interface ActionSheetProps {
  title: string;
  actions: readonly SheetAction[];
  onClose: () => void;
}

export const ActionSheet = ({ title, actions, onClose }: ActionSheetProps): ReactNode => {
  const chooseAction = useSheetChoice(onClose);
  return (
    <Sheet title={title} onClose={onClose}>
      <ListCard>
        {actions.map(({ label, icon, isDestructive, onSelect }) => {
          const tone = isDestructive ? 'errorText' : 'text';
          return (
            <Touchable key={label} aria-label={label} onPress={() => chooseAction(onSelect)}>
              <ListRow title={label} titleTone={tone} leading={<Icon name={icon} tone={tone} />} />
            </Touchable>
          );
        })}
      </ListCard>
    </Sheet>
  );
};
