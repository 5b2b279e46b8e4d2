import { Share } from 'react-native';

import { showToast } from '@/utils/toast';

/** Copies the text where the browser has no share sheet. */
export async function shareText(message: string): Promise<void> {
  try {
    await Share.share({ message });
  } catch (error) {
    // The user closed the sheet.
    if (error instanceof DOMException && error.name === 'AbortError') return;
    await navigator.clipboard.writeText(message);
    showToast('Enlace copiado');
  }
}
