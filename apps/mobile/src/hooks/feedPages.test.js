import { arrivals, withCard, withoutCard } from './feedPages';

const card = (minute) => ({ id: `r${minute}`, createdAt: `2027-01-06T00:0${minute}:00.000Z` });
const page = (minutes, askedAt) => ({ items: minutes.map(card), askedAt });
const feed = { pages: [page([6, 5, 4]), page([3, 2])] };
const flat = ({ pages }) => pages.flatMap(({ items }) => items);

test.each([6, 5, 4, 3, 2])('undo puts card %i back where it was, once', (minute) => {
  const restored = withCard(withoutCard(feed, `r${minute}`), card(minute));
  expect(flat(restored)).toEqual(flat(feed));
  expect(flat(withCard(restored, card(minute)))).toEqual(flat(feed));
});

test('new and returned requests are arrivals, and those from a later page are not', () => {
  expect(arrivals(page([6, 4], 1), page([7, 6, 5, 3], 2), true)).toEqual([card(7), card(5)]);
  expect(arrivals(page([6, 4], 1), page([6, 4, 3], 2), false)).toEqual([card(3)]);
});

test('a look taken before the list was loaded counts for nothing', () => {
  expect(arrivals(page([6], 2), page([7, 6], 1), false)).toEqual([]);
});
