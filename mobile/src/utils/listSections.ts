export type ListSection<Item> = { title?: string; items: readonly Item[] };

export type ListEntry<Item> =
  | { type: 'header'; key: string; title: string }
  | { type: 'row'; key: string; item: Item; isFirst: boolean; isLast: boolean };

/** Returns the headers and rows of `sections` as one list. An empty section has no header. */
export function flattenSections<Item>(
  sections: ListSection<Item>[],
  getKey: (item: Item) => string,
): ListEntry<Item>[] {
  return sections.flatMap(({ title, items }, sectionIndex): ListEntry<Item>[] => {
    const rows = items.map((item, index): ListEntry<Item> => {
      const isLast = index === items.length - 1;
      return {
        type: 'row',
        key: `${sectionIndex}:${getKey(item)}`,
        item,
        isFirst: index === 0,
        isLast,
      };
    });
    const hasHeader = title !== undefined && rows.length > 0;
    return hasHeader ? [{ type: 'header', key: `${sectionIndex}`, title }, ...rows] : rows;
  });
}
