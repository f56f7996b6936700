// Edits to the feed's cached pages, which hold request cards newest first.

export const withoutCard = (feed, id) => ({
  ...feed,
  pages: feed.pages.map((page) => ({ ...page, items: page.items.filter((at) => at.id !== id) })),
});

/** Puts a card back in its place by age. */
export function withCard(feed, card) {
  const { pages } = withoutCard(feed, card.id);
  const isOlder = (other) => other.createdAt < card.createdAt;
  const home = pages.find((page) => page.items.some(isOlder)) ?? pages.at(-1);
  const items = [...home.items.filter((at) => !isOlder(at)), card, ...home.items.filter(isOlder)];
  return { ...feed, pages: pages.map((page) => (page === home ? { ...page, items } : page)) };
}

/**
 * The cards of `head`, a later look at the first page, that the `list` on screen lacks.
 * A card that only moved up from a page not yet loaded is not news.
 */
export function arrivals(list, head, hasMorePages) {
  if (!list || !head || head.askedAt < list.askedAt) return [];
  const shown = new Set(list.items.map(({ id }) => id));
  const oldest = (hasMorePages && list.items.at(-1)?.createdAt) || '';
  return head.items.filter(({ id, createdAt }) => !shown.has(id) && createdAt > oldest);
}
