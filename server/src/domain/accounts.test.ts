import { describe, expect, test } from 'vitest';
import { isLastAdmin, isValidEmail } from './accounts.ts';

describe('isValidEmail', () => {
  test.for([' Jo.Smith@Example.com.au ', "o'brien+trucks@example.com"])('accepts %j', (email) => {
    expect(isValidEmail(email)).toBe(true);
  });

  test.for(['', 'jo', 'jo@example', 'jo smith@example.com', 'jo@example.com.', 'a@b@example.com'])(
    'refuses %j',
    (email) => {
      expect(isValidEmail(email)).toBe(false);
    },
  );
});

describe('isLastAdmin', () => {
  const instant = '2027-01-01T00:00:00.000Z';
  const admin = { id: 'first', isAdmin: true, joinedAt: instant, archivedAt: null };

  test('is false while another admin can sign in', () => {
    expect(isLastAdmin('first', [admin, { ...admin, id: 'second' }])).toBe(false);
  });

  test.for([{ isAdmin: false }, { joinedAt: null }, { archivedAt: instant }])(
    'is true when the only other user has %j',
    (override) => {
      expect(isLastAdmin('first', [admin, { ...admin, id: 'second', ...override }])).toBe(true);
    },
  );

  test('is false for a user who is not an admin', () => {
    expect(isLastAdmin('second', [admin])).toBe(false);
  });
});
