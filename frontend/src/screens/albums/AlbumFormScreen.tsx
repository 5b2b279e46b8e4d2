import { StackActions, useNavigation } from '@react-navigation/native';
import { type Album, albumDetailsSchema, albumEndpoints } from '@reencuentro/contracts/albums';

import { EntityFormScreen } from '@/components/form/EntityFormScreen';
import { SelectField } from '@/components/form/SelectField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { getYearOptions } from '@/constants/options';
import { useApiForm } from '@/hooks/useApiForm';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import type { ScreenProps } from '@/navigation/types';
import { albumEntity, createDraftAlbum, updateAlbum } from '@/store/albums';

function AlbumForm({ album }: { album?: Album }) {
  const navigation = useNavigation();
  const form = useApiForm({
    schema: albumDetailsSchema,
    defaultValues: album ?? { title: '', year: new Date().getFullYear() },
    async onSubmit(details) {
      if (album) {
        await updateAlbum(album.id, details);
        navigation.dispatch(StackActions.popTo('Album', { id: album.id }));
      } else {
        const { id } = await createDraftAlbum(details);
        navigation.dispatch(StackActions.replace('Album', { id }));
      }
    },
  });
  useDiscardGuard(form);

  return (
    <Card>
      <TextField
        form={form}
        name="title"
        label="Título"
        placeholder="Reencuentro de la promoción"
        enterKeyHint="go"
      />
      <SelectField form={form} name="year" label="Año de las fotos" options={getYearOptions()} />
      {!album && (
        <Text variant="caption" color="secondaryText">
          Después agregarás las fotos. La comunidad verá el álbum cuando lo publiques.
        </Text>
      )}
      <SubmitButton form={form} label={album ? 'Guardar' : 'Continuar'} />
    </Card>
  );
}

export function AlbumFormScreen({ route }: ScreenProps<'AlbumForm'>) {
  const id = route.params?.id;
  return (
    <EntityFormScreen
      title={id ? 'Editar álbum' : 'Nuevo álbum'}
      entityType={albumEntity}
      endpoint={albumEndpoints.getAlbum}
      id={id}
      isWide
    >
      {(album) => <AlbumForm album={album} />}
    </EntityFormScreen>
  );
}
