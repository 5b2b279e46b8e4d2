import { getErrorMessage } from '@/api/error-messages';
import { Button, ButtonRow } from '@/components/ui/Button';
import { requestConfirmation } from '@/components/ui/Confirmation';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { type AlbumUpload, discardAlbumUpload, retryAlbumUpload } from '@/store/album-uploads';
import { useIsOffline } from '@/store/connectivity';
import { formatCount, formatNumber } from '@/utils/text';

const MAX_LISTED_FAILURE_COUNT = 5;

export function UploadProgress({ albumId, upload }: { albumId: string; upload: AlbumUpload }) {
  const { addedCount, totalCount, failures, isRunning } = upload;
  const isOffline = useIsOffline();

  async function confirmDiscard() {
    const isConfirmed = await requestConfirmation({
      title: '¿Descartar las fotos que faltan?',
      message: 'Las que ya se subieron quedarán en el álbum.',
      confirmLabel: 'Descartar',
    });
    if (isConfirmed) discardAlbumUpload(albumId);
  }

  return (
    <>
      <Text weight="semibold">{`${formatNumber(addedCount)} de ${formatCount(totalCount, 'foto subida', 'fotos subidas')}`}</Text>
      <ProgressBar label="Fotos subidas" fraction={addedCount / totalCount} />
      {failures.length > 0 && (
        <Text
          role="alert"
          color="error"
        >{`No pudimos subir ${formatCount(failures.length, 'foto')}.`}</Text>
      )}
      {isRunning ? (
        <>
          <Text variant="caption" color="secondaryText">
            {isOffline
              ? 'En pausa. Seguiremos cuando vuelva la conexión.'
              : 'Puedes seguir usando Reencuentro, pero no lo cierres hasta terminar.'}
          </Text>
          <Button label="Detener" variant="outline" size="small" onPress={confirmDiscard} />
        </>
      ) : (
        <>
          {failures.slice(0, MAX_LISTED_FAILURE_COUNT).map(({ photo, error }) => (
            <Text key={photo.position} variant="caption" color="secondaryText">
              {`${photo.file.name}: ${getErrorMessage(error)}`}
            </Text>
          ))}
          <ButtonRow
            buttons={[
              { label: 'Descartar', variant: 'outline', onPress: confirmDiscard },
              {
                label: 'Reintentar',
                icon: 'sync',
                requiresNetwork: true,
                onPress: () => retryAlbumUpload(albumId),
              },
            ]}
          />
        </>
      )}
    </>
  );
}
