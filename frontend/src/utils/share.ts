import { truncateText } from '@reencuentro/contracts/text';

import { getServices } from '@/services/registry';
import { shareText } from '@/services/share';

const MAX_SUMMARY_LENGTH = 160;

/** Opens the share sheet with a summary and the link to an app path. */
export function shareLink(summary: string, path: string): Promise<void> {
  return shareText(
    `${truncateText(summary, MAX_SUMMARY_LENGTH)}\n${getServices().serverUrl}${path}`,
  );
}
