import { getYearlySavingPercent } from './plans';

test.each([
  [4.99, 39.99, 33],
  [5, 60, 0],
  [5, 70, 0],
])('%d a month against %d a year saves %i%%', (monthly, yearly, expected) => {
  expect(
    getYearlySavingPercent([
      { id: 'monthly', displayPrice: '', price: monthly },
      { id: 'yearly', displayPrice: '', price: yearly },
    ]),
  ).toBe(expected);
});
