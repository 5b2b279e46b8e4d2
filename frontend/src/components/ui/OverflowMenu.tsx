import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useAction } from '@/hooks/useAction';

import { type ConfirmationOptions, requestConfirmation } from './Confirmation';
import { IconButton } from './IconButton';
import { MenuRow, type MenuRowProps } from './MenuRow';
import { Sheet } from './Sheet';
import { Column } from './Stack';

export interface MenuItem extends Pick<
  MenuRowProps,
  'icon' | 'label' | 'onPress' | 'isDestructive'
> {
  /** Asked before `onPress` runs. */
  confirmation?: ConfirmationOptions;
}

interface OverflowMenuProps {
  label: string;
  items: (MenuItem | false)[];
  /** Extends the touch target into a card's padding, so that the icon aligns with the content. */
  isInCard?: boolean;
}

const styles = StyleSheet.create({ inCard: { marginRight: -12, marginVertical: -8 } });

/** The "…" button of an item and its sheet of actions; renders nothing without items. */
export function OverflowMenu({ label, items, isInCard }: OverflowMenuProps) {
  const [isOpen, setIsOpen] = useState(false);
  const [selectItem, isRunning] = useAction(async ({ confirmation, onPress }: MenuItem) => {
    setIsOpen(false);
    if (!confirmation || (await requestConfirmation(confirmation))) await onPress();
  });
  const availableItems = items.filter((item) => item !== false);
  if (availableItems.length === 0) return null;

  return (
    <>
      <IconButton
        icon="kebab-horizontal"
        size={18}
        label={label}
        color={isRunning ? 'secondaryText' : 'text'}
        // Not disabled while an item runs, so that the closing sheet can return the focus to it.
        onPress={() => setIsOpen(!isRunning)}
        style={isInCard && styles.inCard}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <Column>
            {availableItems.map((item) => (
              <MenuRow
                key={item.label}
                {...item}
                hasChevron={false}
                onPress={() => selectItem(item)}
              />
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}
