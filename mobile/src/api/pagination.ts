import type { InfiniteData } from '@tanstack/react-query';

export type Page<Item> = { items: Item[]; nextCursor: string | null };

/** Completes a generated `…InfiniteOptions()`. Its first page parameter is an empty request. */
export const CURSOR_PAGING = {
  initialPageParam: {},
  getNextPageParam: (page: Page<unknown>): string | null => page.nextCursor,
};

export function selectPagedItems<Item>(data: InfiniteData<Page<Item>, unknown>): Item[] {
  return data.pages.flatMap((page) => page.items);
}

export function selectItems<Item>(page: Page<Item>): Item[] {
  return page.items;
}
