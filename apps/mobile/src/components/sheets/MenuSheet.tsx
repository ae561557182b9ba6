import type { ReactElement } from 'react';
import { Avatar, Column, ListRow, type IconName } from '@/components/ui';
import { Sheet } from './Sheet';
import { useCloseSheet } from './sheetContext';

export interface MenuItem {
  label: string;
  description?: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}

export interface Menu {
  title: string;
  message?: string;
  items: MenuItem[];
}

export function MenuSheet({ title, message, items }: Menu): ReactElement {
  const closeSheet = useCloseSheet();
  return (
    <Sheet title={title} message={message}>
      <Column gap="none">
        {items.map((item, index) => (
          <ListRow
            key={index}
            title={item.label}
            subtitle={item.description}
            titleColor={item.isDestructive ? 'danger' : 'text'}
            leading={<Avatar icon={item.icon} tone={item.isDestructive ? 'danger' : 'accent'} />}
            onPress={() => {
              closeSheet();
              item.onPress();
            }}
          />
        ))}
      </Column>
    </Sheet>
  );
}
