/** An account link lets its holder set one user's password: an invite, or a password reset. */

export const LINK_LIFETIME_DAYS = 7;
/** Encoded as hex, because messaging apps treat base64url's `_` and `-` as punctuation. */
export const LINK_TOKEN_BYTES = 20;

const TOKEN_PATTERN = `[0-9a-f]{${2 * LINK_TOKEN_BYTES}}`;
/** The token parameter, also percent-encoded by a mail filter, or a token on its own. */
const PASTED_LINK_PATTERN = new RegExp(
  `token(?:=|%3d)(${TOKEN_PATTERN})|^(${TOKEN_PATTERN})$`,
  'g',
);
/** Whitespace, reply markers and invisible characters that line wrapping inserts. */
const LINE_WRAP_PATTERN = /[\s>\u00ad\u200b]/g;

export function buildAccountLink(token: string): string {
  return `tareline://invite?token=${token}`;
}

/** Returns the token of the last link in `text`, since a newer link replaces an older one. */
export function extractLinkToken(text: string): string | null {
  const unwrappedText = text.toLowerCase().replace(LINE_WRAP_PATTERN, '');
  const match = [...unwrappedText.matchAll(PASTED_LINK_PATTERN)].at(-1);
  return match?.[1] ?? match?.[2] ?? null;
}
