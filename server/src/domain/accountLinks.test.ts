import { describe, expect, test } from 'vitest';
import { buildAccountLink, extractLinkToken } from './accountLinks.ts';

const TOKEN = '0123456789abcdef0123456789abcdef01234567';
const LINK = buildAccountLink(TOKEN);

describe('extractLinkToken', () => {
  test.for([
    ['the link alone', LINK],
    ['the token alone', ` ${TOKEN}\n`],
    ['a whole message', `Hi Jo, open this link:\n\n${LINK}\n\nIf it doesn't open, copy it.`],
    ['a link followed by a word of hex letters', `${LINK} Add the app first`],
    ['a link inside punctuation', `Try (<${LINK}>).`],
    ['a link wrapped in a quoted reply', `> ${LINK.slice(0, 40)}\r\n> ${LINK.slice(40)}`],
    ['a link with a zero-width space', `${LINK.slice(0, 40)}\u200b${LINK.slice(40)}`],
    ['a capitalised link', LINK.toUpperCase()],
    ['a link encoded by a mail filter', `https://example.com/?url=${encodeURIComponent(LINK)}&a=1`],
    ['a conversation with an older link', `${buildAccountLink('f'.repeat(40))}\nUse this: ${LINK}`],
  ])('finds the token in %s', ([, text]) => {
    expect(extractLinkToken(text)).toBe(TOKEN);
  });

  test.for(['', 'Hi Jo', LINK.slice(0, -1), `https://example.com/${TOKEN}/photo`])(
    'returns null for %j',
    (text) => {
      expect(extractLinkToken(text)).toBeNull();
    },
  );
});
