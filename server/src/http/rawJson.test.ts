import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { RawJson, stringifyJson } from './rawJson.ts';

describe('stringifyJson', () => {
  test('equals JSON.stringify for a value without raw parts', () => {
    fc.assert(
      fc.property(fc.jsonValue(), (value) => {
        expect(stringifyJson(value)).toBe(JSON.stringify(value));
      }),
    );
  });

  test('copies the text of a nested raw value', () => {
    const value = { page: { records: new RawJson('[{"id": 1}]') } };
    expect(stringifyJson(value)).toBe('{"page":{"records":[{"id": 1}]}}');
  });

  test('omits an undefined property', () => {
    expect(stringifyJson({ cursor: undefined, hasMore: false })).toBe('{"hasMore":false}');
  });
});
