import type { MediaKind } from '@reencuentro/contracts/media';
import { openSettings } from 'expo-linking';

import { requestConfirmation } from '@/components/ui/Confirmation';
import { getServices } from '@/services/registry';
import type { PickedMedia } from '@/services/types';
import { formatCount } from '@/utils/text';
import { showToast } from '@/utils/toast';

/** Opens the photo library. Without access it explains why it is needed and offers the settings. */
export async function pickMedia(kind: MediaKind, maxCount = Infinity): Promise<PickedMedia[]> {
  const files = await getServices().mediaPicker.pickMedia(kind, maxCount);
  if (files !== 'denied') {
    if (files.length > maxCount)
      showToast(`Solo había lugar para ${formatCount(maxCount, 'foto')}.`, 'error');
    return files.slice(0, maxCount);
  }
  const shouldOpenSettings = await requestConfirmation({
    title: 'Permite el acceso a tus fotos',
    message:
      'Reencuentro lo necesita para que elijas qué fotos y videos compartir. Solo se sube lo que tú eliges.',
    confirmLabel: 'Abrir ajustes',
    cancelLabel: 'Ahora no',
    isDestructive: false,
  });
  if (shouldOpenSettings) await openSettings();
  return [];
}
