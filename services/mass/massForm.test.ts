import { isMassFullyTyped, parseMassKg } from './massForm';

test.each([
  ['42,500', 42_500],
  ['42 500', 42_500],
  ['42.5', null],
  ['42', null],
  ['', null],
])('parseMassKg(%j) is %s', (text, expected) => {
  expect(parseMassKg(text)).toBe(expected);
});

test.each([
  ['612', 6500, false],
  ['6120', 6500, true],
  ['1742', 17_000, false],
  ['17420', 17_000, true],
  ['9500', 17_000, true],
])('%s against limitKg %d gives isMassFullyTyped %s', (text, limitKg, expected) => {
  expect(isMassFullyTyped(text, limitKg)).toBe(expected);
});
