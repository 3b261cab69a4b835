import type { Tokens } from '@/services/api/sessionClient';
import type { AppServices } from '@/services/device/appServices';
import type { Account } from '@/store/accountStore';

const TOKENS_KEY = 'auth.tokens';
const ACCOUNT_KEY = 'auth.account';

export type SignIn = Tokens & Account;

export async function saveTokens(
  { secureStore }: AppServices,
  { accessToken, refreshToken }: Tokens,
): Promise<void> {
  await secureStore.setItem(TOKENS_KEY, JSON.stringify({ accessToken, refreshToken }));
}

export async function saveAccount(
  { storage }: AppServices,
  { user, company, licenceStatus }: Account,
): Promise<void> {
  await storage.setItem(ACCOUNT_KEY, JSON.stringify({ user, company, licenceStatus }));
}

/** Needs both parts: the iOS keychain outlives an uninstall, and the account does not. */
export async function loadSignIn({ secureStore, storage }: AppServices): Promise<SignIn | null> {
  const tokens = await secureStore.getItem(TOKENS_KEY);
  const account = await storage.getItem(ACCOUNT_KEY);
  if (!tokens || !account) return null;
  return { ...(JSON.parse(tokens) as Tokens), ...(JSON.parse(account) as Account) };
}

export async function deleteSignIn({ secureStore, storage }: AppServices): Promise<void> {
  await secureStore.removeItem(TOKENS_KEY);
  await storage.removeItem(ACCOUNT_KEY);
}
