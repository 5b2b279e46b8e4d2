import { MAX_POST_LENGTH } from '@reencuentro/contracts/posts';
import type { MemberSummary } from '@reencuentro/contracts/users';
import { useEffect, useRef, useState } from 'react';
import type { TextInput as NativeTextInput } from 'react-native';

import { FieldFrame, LengthCounter } from '@/components/form/Field';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { AttachmentRow } from '@/components/posts/composer/AttachmentRow';
import { ComposerToolbar } from '@/components/posts/composer/ComposerToolbar';
import { MentionSuggestions } from '@/components/posts/composer/MentionSuggestions';
import { PollEditor } from '@/components/posts/composer/PollEditor';
import { Card } from '@/components/ui/Card';
import { requestConfirmation } from '@/components/ui/Confirmation';
import { IconButton } from '@/components/ui/IconButton';
import { TextInput } from '@/components/ui/TextInput';
import { useAction } from '@/hooks/useAction';
import type { ScreenProps } from '@/navigation/types';
import { getDraftErrors, publishDraft } from '@/store/draft-publishing';
import { prepareAttachments } from '@/store/draft-uploads';
import { createDraftKey, discardDraft, updateDraft, useDraft } from '@/store/drafts';
import { useCurrentUser } from '@/store/session';
import {
  applyTextEdit,
  findMentionQuery,
  insertMention,
  type MentionQuery,
} from '@/utils/mentions';
import { showToast } from '@/utils/toast';

export function ComposeScreen({ route, navigation }: ScreenProps<'Compose'>) {
  const tournamentId = route.params?.tournamentId;
  const draftKey = createDraftKey(useCurrentUser().id, tournamentId);
  const draft = useDraft(draftKey);
  const inputRef = useRef<NativeTextInput>(null);
  const [mentionQuery, setMentionQuery] = useState<MentionQuery>();
  // Controlled only to put the caret after a restored draft or an inserted mention.
  const [selection, setSelection] = useState<{ start: number; end: number } | undefined>({
    start: draft.text.length,
    end: draft.text.length,
  });
  const [showsErrors, setShowsErrors] = useState(false);
  const errors = showsErrors ? getDraftErrors(draft) : {};
  const hasContent = draft.text !== '' || draft.attachments.length > 0 || draft.poll !== undefined;
  const mentionedNames = draft.mentions.map(({ start, end }) => draft.text.slice(start + 1, end));

  useEffect(() => void prepareAttachments(draftKey), [draftKey]);

  function changeText(text: string) {
    const editedText = applyTextEdit(draft, text);
    updateDraft(draftKey, editedText);
    setMentionQuery(findMentionQuery(draft.text, editedText));
    setSelection(undefined);
  }

  function selectMention(query: MentionQuery, member: MemberSummary) {
    const caretOffset = query.start + `@${member.fullName} `.length;
    inputRef.current?.focus();
    updateDraft(draftKey, insertMention(draft, query, member));
    setMentionQuery(undefined);
    setSelection({ start: caretOffset, end: caretOffset });
  }

  const [publishPost, isPublishing] = useAction(async () => {
    const isPublished = await publishDraft(draftKey, tournamentId);
    setShowsErrors(!isPublished);
    if (!isPublished) return;
    showToast('Publicación compartida');
    if (navigation.isFocused()) navigation.goBack();
  });

  async function confirmDiscard() {
    if (
      !(await requestConfirmation({ title: '¿Descartar el borrador?', confirmLabel: 'Descartar' }))
    )
      return;
    discardDraft(draftKey);
    navigation.goBack();
  }

  return (
    <Screen
      title="Nueva publicación"
      actions={
        <IconButton
          icon="trash"
          label="Descartar borrador"
          isDisabled={!hasContent || isPublishing}
          onPress={confirmDiscard}
        />
      }
      footer={
        <>
          {mentionQuery && (
            <MentionSuggestions
              query={mentionQuery.query}
              onSelect={(member) => selectMention(mentionQuery, member)}
            />
          )}
          <ComposerToolbar
            draftKey={draftKey}
            allowsVideo={Boolean(tournamentId)}
            isPublishing={isPublishing}
            onPublish={publishPost}
          />
        </>
      }
    >
      <ScrollContent>
        <Card>
          <FieldFrame
            label="¿Qué quieres compartir?"
            hint={
              mentionedNames.length > 0
                ? `Avisaremos a ${[...new Set(mentionedNames)].join(', ')}.`
                : 'Tu borrador se guarda en este dispositivo.'
            }
            errorMessage={errors.text ?? errors.mentions}
            counter={<LengthCounter text={draft.text} maxLength={MAX_POST_LENGTH} />}
          >
            <TextInput
              ref={inputRef}
              aria-label="¿Qué quieres compartir?"
              placeholder="Escribe @ para mencionar a una conexión"
              value={draft.text}
              onChangeText={changeText}
              selection={selection}
              onSelectionChange={() => setSelection(undefined)}
              isInvalid={errors.text !== undefined}
              readOnly={isPublishing}
              multiline
              numberOfLines={6}
              autoFocus
            />
          </FieldFrame>
          {draft.attachments.map((attachment, index) => (
            <AttachmentRow
              key={attachment.id}
              draftKey={draftKey}
              attachment={attachment}
              index={index}
            />
          ))}
        </Card>
        {draft.poll && (
          <PollEditor
            poll={draft.poll}
            errors={errors}
            onChange={(poll) => updateDraft(draftKey, { poll })}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
