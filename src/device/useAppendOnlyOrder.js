import { useState } from 'react';

/**
 * Orders `items` by when their `key` first appeared. The Android map overwrites a child when
 * another is inserted before it, so new children may only be appended.
 */
export function useAppendOnlyOrder(items) {
  const [previous, setPrevious] = useState({ items, orderedItems: items });
  if (previous.items === items) return previous.orderedItems;

  const newItemsByKey = new Map(items.map((item) => [item.key, item]));
  const retainedItems = [];
  for (const { key } of previous.orderedItems) {
    if (newItemsByKey.has(key)) retainedItems.push(newItemsByKey.get(key));
    newItemsByKey.delete(key);
  }
  const orderedItems = [...retainedItems, ...newItemsByKey.values()];
  setPrevious({ items, orderedItems });
  return orderedItems;
}
