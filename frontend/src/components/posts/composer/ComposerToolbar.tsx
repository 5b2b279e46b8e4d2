import type { MediaKind } from '@reencuentro/contracts/media';
import { MAX_POST_PHOTOS } from '@reencuentro/contracts/posts';
import { StyleSheet } from 'react-native';

import { pickMedia } from '@/components/media/pick-media';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { useAction } from '@/hooks/useAction';
import { addAttachment } from '@/store/draft-uploads';
import { updateDraft, useDraft } from '@/store/drafts';
import { showErrorToast } from '@/utils/toast';

interface ComposerToolbarProps {
  draftKey: string;
  allowsVideo: boolean;
  isPublishing: boolean;
  onPublish: () => void;
}

const styles = StyleSheet.create({
  toolbar: { marginLeft: -10 },
  publishButton: { marginLeft: 'auto', minWidth: 130 },
});

export function ComposerToolbar({
  draftKey,
  allowsVideo,
  isPublishing,
  onPublish,
}: ComposerToolbarProps) {
  const { attachments, poll } = useDraft(draftKey);
  const freePhotoCount =
    attachments[0]?.kind === 'video' ? 0 : MAX_POST_PHOTOS - attachments.length;
  const [attachFiles, isAttaching] = useAction(async (kind: MediaKind, maxCount: number) => {
    for (const file of await pickMedia(kind, maxCount))
      await addAttachment(draftKey, kind, file).catch(showErrorToast);
  });
  const isLocked = isAttaching || isPublishing;

  return (
    <Row gap={2} canWrap style={styles.toolbar}>
      <IconButton
        icon="image"
        size={22}
        color="primaryText"
        label="Agregar fotos"
        isDisabled={isLocked || freePhotoCount === 0}
        onPress={() => attachFiles('photo', freePhotoCount)}
      />
      {allowsVideo && (
        <IconButton
          icon="device-camera-video"
          size={22}
          color="primaryText"
          label="Agregar video"
          isDisabled={isLocked || attachments.length > 0}
          onPress={() => attachFiles('video', 1)}
        />
      )}
      <IconButton
        icon="tasklist"
        size={22}
        color="primaryText"
        label="Agregar encuesta"
        isDisabled={isLocked || poll !== undefined}
        onPress={() => updateDraft(draftKey, { poll: { options: ['', ''], durationDays: 3 } })}
      />
      <Button
        label="Publicar"
        isBusy={isPublishing}
        isDisabled={isAttaching}
        requiresNetwork
        onPress={onPublish}
        style={styles.publishButton}
      />
    </Row>
  );
}
