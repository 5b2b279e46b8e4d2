import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '@/api/error-messages';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { createStyles } from '@/contexts/theme';
import { prepareAttachment, removeAttachment, useUploadStore } from '@/store/draft-uploads';
import type { DraftAttachment } from '@/store/drafts';

const useStyles = createStyles((colors) => ({
  preview: {
    width: 72,
    height: 72,
    borderRadius: 14,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.chipBackground,
  },
  buttons: { marginRight: -10 },
}));

export function AttachmentRow({
  draftKey,
  attachment,
  index,
}: {
  draftKey: string;
  attachment: DraftAttachment;
  index: number;
}) {
  const styles = useStyles();
  const {
    fraction = 0,
    error,
    previewUri,
  } = useUploadStore((uploads) => uploads[attachment.id]) ?? {};
  const isVideo = attachment.kind === 'video';
  const name = isVideo ? 'video' : `foto ${index + 1}`;
  const hasFailed = error !== undefined && !attachment.mediaKey;

  function renderStatus() {
    if (hasFailed)
      return (
        <Text role="alert" variant="caption" color="error">
          {getErrorMessage(error)}
        </Text>
      );
    if (attachment.mediaKey)
      return (
        <Text variant="caption" color="primaryText">
          {isVideo ? 'Video listo' : 'Foto lista'}
        </Text>
      );
    return (
      <>
        <Text variant="caption" color="secondaryText">
          {fraction < 1 ? `Subiendo… ${Math.round(fraction * 100)} %` : 'Procesando…'}
        </Text>
        <ProgressBar label={`Subiendo ${name}`} fraction={fraction} />
      </>
    );
  }

  return (
    <Row gap={12}>
      <View style={styles.preview}>
        <Icon name={isVideo ? 'video' : 'image'} color="secondaryText" />
        {previewUri !== undefined && (
          <Image
            source={{ uri: previewUri }}
            accessibilityLabel={name}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      <Column gap={6} isFlexible>
        {renderStatus()}
      </Column>
      <Row gap={0} style={styles.buttons}>
        {hasFailed && (
          <IconButton
            icon="sync"
            color="primaryText"
            label={`Reintentar ${name}`}
            onPress={() => prepareAttachment(draftKey, attachment)}
          />
        )}
        <IconButton
          icon="x"
          label={`Quitar ${name}`}
          onPress={() => removeAttachment(draftKey, attachment.id)}
        />
      </Row>
    </Row>
  );
}
