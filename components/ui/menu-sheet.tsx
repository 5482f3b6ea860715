import { ListRow, type RowProps } from './list-row';
import type { PanelProps } from './panel-parts';
import { RowGroup } from './row-group';
import { Sheet } from './sheet';

export interface MenuItem extends RowProps {
  value?: string;
  isDestructive?: boolean;
  /** Called after the menu has been closed. */
  onPress: () => void;
}

interface MenuSheetProps extends Pick<PanelProps, 'isOpen' | 'onClose' | 'title' | 'subtitle'> {
  /** Shorthand for one untitled section. */
  items?: readonly MenuItem[];
  sections?: readonly { title?: string; items: readonly MenuItem[] }[];
}

export function MenuSheet({ items, sections, ...sheetProps }: MenuSheetProps) {
  const menuSections: MenuSheetProps['sections'] = items ? [{ items }] : sections;
  return (
    <Sheet {...sheetProps}>
      {menuSections?.map((section, sectionIndex) => (
        <RowGroup key={sectionIndex} title={section.title}>
          {section.items.map((item, itemIndex) => (
            <ListRow
              key={itemIndex}
              {...item}
              onPress={() => {
                sheetProps.onClose();
                item.onPress();
              }}
            />
          ))}
        </RowGroup>
      ))}
    </Sheet>
  );
}
