import type { TextSharing } from '@/services/device/textSharing';
import { showToast } from '@/utils/toast';

export const clipboardTextSharing: TextSharing = {
  async shareText(message) {
    await navigator.clipboard.writeText(message);
    showToast('info', 'Copied to the clipboard', 'A phone opens its share sheet here.');
  },
};
