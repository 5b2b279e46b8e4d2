import { MAX_COMMENT_LENGTH, newCommentSchema } from '@reencuentro/contracts/posts';
import { type Ref, useState } from 'react';
import type { TextInput as NativeTextInput } from 'react-native';

import { LengthCounter } from '@/components/form/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { TextInput } from '@/components/ui/TextInput';
import { metrics } from '@/constants/theme';
import { createStyles } from '@/contexts/theme';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useIsOffline } from '@/store/connectivity';
import { addComment } from '@/store/posts';

// Beyond this many characters the input grows and shows its counter.
const SINGLE_LINE_LENGTH = 28;

interface CommentComposerProps {
  postId: string;
  onSent: () => void;
  inputRef?: Ref<NativeTextInput>;
}

const useStyles = createStyles((colors) => ({
  input: { minHeight: metrics.inputHeight, maxHeight: 110 },
  sendButton: { marginBottom: 2, backgroundColor: colors.primary },
}));

export function CommentComposer({ postId, onSent, inputRef }: CommentComposerProps) {
  const styles = useStyles();
  const isOffline = useIsOffline();
  const [text, setText] = useState('');
  const isExpanded = text.length > SINGLE_LINE_LENGTH || text.includes('\n');
  useDiscardGuard({ formState: { isDirty: text.trim() !== '' }, isSubmitting: false });

  async function sendComment() {
    await addComment(postId, text);
    // Keeps whatever was typed while the request was in flight.
    setText((currentText) =>
      currentText.startsWith(text) ? currentText.slice(text.length) : currentText,
    );
    onSent();
  }

  return (
    <>
      {isExpanded && <LengthCounter text={text} maxLength={MAX_COMMENT_LENGTH} />}
      <Row align="flex-end">
        <Column isFlexible>
          <TextInput
            ref={inputRef}
            aria-label="Escribe un comentario"
            placeholder="Comenta…"
            value={text}
            onChangeText={setText}
            multiline
            numberOfLines={isExpanded ? 4 : 1}
            style={styles.input}
          />
        </Column>
        <IconButton
          icon="paper-airplane"
          size={18}
          color="onPrimary"
          label="Enviar comentario"
          isDisabled={isOffline || !newCommentSchema.safeParse({ text }).success}
          onPress={sendComment}
          style={styles.sendButton}
        />
      </Row>
    </>
  );
}
