import type { Session } from './session';

/** Speaks `text` unless the user has turned voice off. All speech goes through here. */
export function speakText(
  { accountStore, services }: Pick<Session, 'accountStore' | 'services'>,
  text: string,
): void {
  if (accountStore.getState().user.voiceOn) services.speech.speak(text);
}
