import AsyncStorage from '@react-native-async-storage/async-storage';
import type { MediaKind } from '@reencuentro/contracts/media';
import type { NewPoll } from '@reencuentro/contracts/polls';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { deleteStoredFile } from '@/services/local-files';
import type { MentionText } from '@/utils/mentions';

export interface DraftAttachment {
  /** Also the id of its stored file. */
  id: string;
  kind: MediaKind;
  mimeType: string;
  /** Set once uploaded. */
  mediaKey?: string;
  posterKey?: string;
}

export interface Draft extends MentionText {
  attachments: DraftAttachment[];
  poll?: NewPoll;
  /** The last request sent, so that sending the same post again, even after a restart, is a retry. */
  lastAttempt?: { serializedPost: string; idempotencyKey: string };
}

const EMPTY_DRAFT: Draft = { text: '', mentions: [], attachments: [] };

interface DraftState {
  drafts: Record<string, Draft | undefined>;
}

/** Unpublished posts, by user and feed. They outlive an involuntary sign-out. */
export const useDraftStore = create<DraftState>()(
  persist((): DraftState => ({ drafts: {} }), {
    name: 'drafts',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function createDraftKey(userId: string, tournamentId = ''): string {
  return `${userId}:${tournamentId}`;
}

export function getDraft(draftKey: string): Draft {
  return useDraftStore.getState().drafts[draftKey] ?? EMPTY_DRAFT;
}

export function useDraft(draftKey: string): Draft {
  return useDraftStore((state) => state.drafts[draftKey] ?? EMPTY_DRAFT);
}

function setDraft(draftKey: string, draft: Draft | undefined): void {
  useDraftStore.setState(({ drafts }) => ({ drafts: { ...drafts, [draftKey]: draft } }));
}

export function updateDraft(draftKey: string, changes: Partial<Draft>): void {
  setDraft(draftKey, { ...getDraft(draftKey), ...changes });
}

export function discardDraft(draftKey: string): void {
  for (const { id } of getDraft(draftKey).attachments) void deleteStoredFile(id);
  setDraft(draftKey, undefined);
}

export function discardUserDrafts(userId: string): void {
  Object.keys(useDraftStore.getState().drafts)
    .filter((draftKey) => draftKey.startsWith(createDraftKey(userId)))
    .forEach(discardDraft);
}
