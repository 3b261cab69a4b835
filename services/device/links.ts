import { openURL } from 'expo-linking';

export interface Links {
  /** Rejects when no app on the phone opens `url`. */
  openUrl: (url: string) => Promise<unknown>;
}

// canOpenURL is not consulted: it returns false for working links that the manifest does not list.
export const expoLinks: Links = { openUrl: (url) => openURL(url) };
