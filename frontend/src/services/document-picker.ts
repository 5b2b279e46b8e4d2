import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import type { PickedMedia } from './types';

// Phones label CSV files with many media types, so they offer every file; the server checks the content.
const SPREADSHEET_TYPES = Platform.OS === 'web' ? ['.xlsx', '.csv', '.tsv', '.txt'] : '*/*';

/** Resolves to undefined when the user cancels. */
export async function pickSpreadsheet(): Promise<PickedMedia | undefined> {
  const { assets } = await getDocumentAsync({ type: SPREADSHEET_TYPES, base64: false });
  const [asset] = assets ?? [];
  return (
    asset && {
      uri: asset.uri,
      name: asset.name,
      mimeType: asset.mimeType || 'application/octet-stream',
      byteCount: asset.size,
    }
  );
}
