import { Share } from 'react-native';

import { showErrorToast } from '@/utils/toast';

export async function shareText(message: string): Promise<void> {
  // Not awaited: on iOS the promise never settles when the user picks an app and then cancels in it.
  Share.share({ message }).catch(showErrorToast);
}
