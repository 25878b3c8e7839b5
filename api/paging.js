const MAX_PAGE_SIZE = 200;

/** A row that moves between two requests can appear on two pages. Its first occurrence is kept. */
export function flattenPages(pages) {
  const itemsById = new Map();
  for (const item of pages.flatMap((page) => page.items)) {
    if (!itemsById.has(item.id)) itemsById.set(item.id, item);
  }
  return [...itemsById.values()];
}

/** Resolves to the last page's fields with the items of every page. */
export async function fetchAllPages(fetchPage) {
  const pages = [];
  do {
    pages.push(await fetchPage({ limit: MAX_PAGE_SIZE, offset: pages.length * MAX_PAGE_SIZE }));
  } while (pages.at(-1).hasMore);
  return { ...pages.at(-1), items: flattenPages(pages) };
}
