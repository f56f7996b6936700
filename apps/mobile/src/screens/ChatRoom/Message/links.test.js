import { splitLinks } from './links';

test.each([
  ['https://example.com/a?b=1&c=%EA%B0%80#d', ['https://example.com/a?b=1&c=%EA%B0%80#d']],
  ['메뉴는 https://example.com/menu에서 보세요', ['https://example.com/menu']],
  [
    '보세요(http://example.com). 또 HTTPS://example.org~!',
    ['http://example.com', 'HTTPS://example.org'],
  ],
  ['https://example.com/wiki/Tile_(floor)', ['https://example.com/wiki/Tile_(floor)']],
  ['javascript:alert(1) ilson://app/settings tel:01012345678 https://', []],
])('the links in %s', (text, links) => {
  const parts = splitLinks(text);
  expect(parts.filter(({ isLink }) => isLink).map((part) => part.text)).toEqual(links);
  expect(parts.map((part) => part.text).join('')).toBe(text);
});
