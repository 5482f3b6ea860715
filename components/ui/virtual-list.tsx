import { FlashList, type FlashListProps } from '@shopify/flash-list';

/** A FlashList without scroll anchoring, which would scroll the list when `data` is reordered. */
export function VirtualList<Item>(props: FlashListProps<Item>) {
  return <FlashList maintainVisibleContentPosition={{ disabled: true }} {...props} />;
}
