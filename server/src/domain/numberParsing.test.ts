import { expect, test } from 'vitest';
import { parseTypedNumber } from './numberParsing.ts';

test.each([
  ['19.5', 't', 19.5],
  ['19,5', 't', 19.5],
  [' 19, ', 't', 19],
  ['0,500', 't', 0.5],
  ['1,250.5', 't', 1250.5],
  ['42,500', 'kg', 42_500],
  ['42 500', 'kg', 42_500],
])('parses "%s" %s as %d', (text, unit, value) => {
  expect(parseTypedNumber(text, unit)).toEqual({ value });
});

test.each([
  ['', 'empty'],
  ['19,500', 'ambiguous'],
  ['1.2.3', 'invalid'],
  ['-4', 'invalid'],
  ['1e3', 'invalid'],
  ['1.2345', 'too_precise'],
])('rejects "%s" t as %s', (text, error) => {
  expect(parseTypedNumber(text, 't')).toEqual({ error });
});
