import { datePresets } from './datePresets';

test.each([
  ['Wednesday', '2027-01-27', '2027-01-30', '2027-01-31'],
  ['Saturday', '2027-01-30', '2027-01-30', '2027-01-31'],
  ['Sunday', '2027-01-31', '2027-01-31', '2027-01-31'],
])('on a %s, "this weekend" is what remains of it', (_, today, dateFrom, dateTo) => {
  expect(datePresets(today).weekend).toEqual({ dateFrom, dateTo });
});
