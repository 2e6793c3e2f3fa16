import { useRef, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Row, type RowProps } from './Row';
import { Sheet } from './Sheet';

export interface MenuItem extends Pick<
  RowProps,
  'label' | 'description' | 'icon' | 'isDestructive' | 'isDisabled'
> {
  /** Runs once the menu has left the screen. */
  onPress(): void;
}

interface Props {
  title: string;
  items: MenuItem[];
  isVisible: boolean;
  onClose(): void;
}

export function MenuSheet({
  title,
  items,
  isVisible,
  onClose,
}: Props): ReactElement {
  const selectedItemRef = useRef<MenuItem | null>(null);

  function selectItem(item: MenuItem): void {
    selectedItemRef.current = item;
    onClose();
  }

  function runSelectedItem(): void {
    const item = selectedItemRef.current;
    selectedItemRef.current = null;
    item?.onPress();
  }

  return (
    <Sheet
      title={title}
      isVisible={isVisible}
      isScrollable={false}
      onClose={onClose}
      onHidden={runSelectedItem}
    >
      <ScrollView keyboardShouldPersistTaps="always">
        {items.map(item => (
          <Row
            key={item.label}
            {...item}
            trailing={null}
            onPress={() => selectItem(item)}
          />
        ))}
      </ScrollView>
    </Sheet>
  );
}
