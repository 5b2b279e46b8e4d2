import { type NewPost, newPostSchema } from '@reencuentro/contracts/posts';

import { getValidationMessage } from '@/api/error-messages/validation';
import { hasErrorCode, RequestError } from '@/api/request-error';
import { trimMentionText } from '@/utils/mentions';
import { createRandomId } from '@/utils/random-id';

import { prepareAttachments, useUploadStore } from './draft-uploads';
import { discardDraft, type Draft, getDraft, updateDraft } from './drafts';
import { publishPost } from './posts';
import { getSessionToken } from './session';

function parseDraft({ attachments, poll, ...content }: Draft, tournamentId?: string) {
  return newPostSchema.safeParse(
    {
      ...trimMentionText(content),
      mediaKeys: attachments.flatMap(({ mediaKey }) => mediaKey ?? []),
      posterKey: attachments[0]?.posterKey,
      poll,
      tournamentId,
    },
    { error: getValidationMessage },
  );
}

/** Spanish messages by dotted field path. */
export function getDraftErrors(draft: Draft): Record<string, string | undefined> {
  return Object.fromEntries(
    (parseDraft(draft).error?.issues ?? []).map(({ path, message }) => [path.join('.'), message]),
  );
}

function getIdempotencyKey(draftKey: string, post: NewPost): string {
  const serializedPost = JSON.stringify(post);
  const { lastAttempt } = getDraft(draftKey);
  const idempotencyKey =
    lastAttempt?.serializedPost === serializedPost ? lastAttempt.idempotencyKey : createRandomId();
  updateDraft(draftKey, { lastAttempt: { serializedPost, idempotencyKey } });
  return idempotencyKey;
}

async function sendDraft(draftKey: string, tournamentId?: string): Promise<boolean> {
  await prepareAttachments(draftKey);
  if (!getSessionToken()) throw new RequestError('unauthenticated');
  const draft = getDraft(draftKey);
  const failedAttachment = draft.attachments.find(({ mediaKey }) => !mediaKey);
  if (failedAttachment) throw useUploadStore.getState()[failedAttachment.id]?.error;
  const { data: post } = parseDraft(draft, tournamentId);
  if (!post) return false;
  await publishPost(post, getIdempotencyKey(draftKey, post));
  discardDraft(draftKey);
  return true;
}

/** Resolves to false when the draft is invalid. Any failure leaves the draft in place. */
export async function publishDraft(draftKey: string, tournamentId?: string): Promise<boolean> {
  try {
    return await sendDraft(draftKey, tournamentId);
  } catch (error) {
    const { attachments, mentions } = getDraft(draftKey);
    if (hasErrorCode(error, 'mention_not_connected')) {
      updateDraft(draftKey, {
        mentions: mentions.filter((_mention, index) => !error.body?.fields?.[`mentions.${index}`]),
      });
    }
    if (!hasErrorCode(error, 'media_unavailable')) throw error;
    // The uploads of an old draft have expired; its stored files are sent again.
    updateDraft(draftKey, {
      attachments: attachments.map((attachment) => ({ ...attachment, mediaKey: undefined })),
    });
    return sendDraft(draftKey, tournamentId);
  }
}
