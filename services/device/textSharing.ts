import { Share } from 'react-native';

export interface TextSharing {
  /** Opens the system's share sheet. */
  shareText: (message: string) => Promise<void>;
}

export const deviceTextSharing: TextSharing = {
  async shareText(message) {
    await Share.share({ message });
  },
};
