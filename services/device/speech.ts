import * as ExpoSpeech from 'expo-speech';

/** Fire and forget: a locked or silenced iPhone can mute speech and never call back. */
export interface Speech {
  speak: (text: string) => void;
  stop: () => void;
}

export const expoSpeech: Speech = {
  // With its own audio session, iOS lowers a navigation app's volume instead of muting the speech.
  speak: (text) => ExpoSpeech.speak(text, { language: 'en-AU', useApplicationAudioSession: false }),
  stop: () => void ExpoSpeech.stop(),
};
