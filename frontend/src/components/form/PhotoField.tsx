import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '@/api/error-messages';
import { uploadPhoto } from '@/api/files';
import { type ImageMedia, MediaImage } from '@/components/media/MediaImage';
import { pickMedia } from '@/components/media/pick-media';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Stack';
import { metrics } from '@/constants/theme';
import { createStyles } from '@/contexts/theme';
import type { LocalFile } from '@/services/types';

import { FieldFrame, type FieldProps } from './Field';

interface PhotoFieldProps<Input extends FieldValues, Output> extends FieldProps<Input, Output> {
  shape: 'avatar' | 'cover';
  /** The photo that the field's default value names. */
  savedPhoto?: ImageMedia | null;
}

const useStyles = createStyles((colors) => ({
  preview: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.inputBackground,
  },
  avatar: { alignSelf: 'center', width: 112, height: 112, borderRadius: 56 },
  cover: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: metrics.columnWidth,
    aspectRatio: metrics.coverAspectRatio,
    borderRadius: metrics.cardRadius,
  },
}));

/** Picks and uploads one photo; the field's value is its media key, or null. */
export function PhotoField<Input extends FieldValues, Output>({
  form,
  name,
  label,
  hint,
  shape,
  savedPhoto,
}: PhotoFieldProps<Input, Output>) {
  const styles = useStyles();
  const { field, fieldState } = useController({ control: form.control, name });
  const [uploadedPhoto, setUploadedPhoto] = useState<ImageMedia>();
  const [upload, setUpload] = useState<{
    file: LocalFile;
    fraction: number;
    errorMessage?: string;
  }>();
  const photo = [uploadedPhoto, savedPhoto].find(
    (candidate) => candidate && candidate.key === field.value,
  );
  const isUploading = upload !== undefined && !upload.errorMessage;

  async function sendPhoto(file: LocalFile): Promise<boolean> {
    setUpload({ file, fraction: 0 });
    try {
      const media = await uploadPhoto(file, {
        onProgress: (fraction) => setUpload((current) => current && { ...current, fraction }),
      });
      setUploadedPhoto(media);
      field.onChange(media.key);
      setUpload(undefined);
      return true;
    } catch (error) {
      setUpload({ file, fraction: 0, errorMessage: getErrorMessage(error) });
      return false;
    }
  }

  async function choosePhoto() {
    const [file] = await pickMedia('photo', 1);
    if (file) form.addPrerequisite(sendPhoto(file));
  }

  return (
    <FieldFrame
      label={label}
      hint={hint}
      errorMessage={upload?.errorMessage ?? fieldState.error?.message}
    >
      <View style={[styles.preview, styles[shape]]}>
        <Icon name={shape === 'avatar' ? 'person' : 'image'} size={32} color="secondaryText" />
        {photo && (
          <MediaImage media={photo} size="feed" label={label} style={StyleSheet.absoluteFill} />
        )}
      </View>
      {isUploading && <ProgressBar label="Subiendo la foto" fraction={upload.fraction} />}
      <Row justify="center" canWrap>
        {upload?.errorMessage !== undefined && (
          <Button
            label="Reintentar"
            size="small"
            icon="sync"
            onPress={() => form.addPrerequisite(sendPhoto(upload.file))}
          />
        )}
        <Button
          label={photo ? 'Cambiar foto' : 'Elegir foto'}
          variant="outline"
          size="small"
          isDisabled={isUploading}
          requiresNetwork
          onPress={choosePhoto}
        />
        {photo && (
          <Button
            label="Quitar foto"
            variant="danger"
            size="small"
            isDisabled={isUploading}
            onPress={() => field.onChange(null)}
          />
        )}
      </Row>
    </FieldFrame>
  );
}
