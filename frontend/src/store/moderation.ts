import { adminUserEndpoints } from '@reencuentro/contracts/admin-users';
import { type BlockedMember, blockEndpoints } from '@reencuentro/contracts/blocks';
import {
  type ContentTarget,
  type ModerationCase,
  moderationEndpoints,
  type Target,
} from '@reencuentro/contracts/moderation';

import { callApi } from '@/api/client';
import { showToast } from '@/utils/toast';

import { defineEntityType, invalidateQueries, removeEntity } from './cache';
import { evictFromCache } from './cache-eviction';

export const moderationCaseEntity = defineEntityType<ModerationCase>('moderationCase');
export const blockedMemberEntity = defineEntityType<BlockedMember>('blockedMember');

/** Reloads the queue after a failure too, since the item may have been deleted meanwhile. */
function sendDecision(request: Promise<unknown>): Promise<unknown> {
  return request.finally(() =>
    invalidateQueries(
      moderationEndpoints.listModerationCases,
      moderationEndpoints.countOpenReports,
    ),
  );
}

export async function hideContent(body: ContentTarget): Promise<void> {
  await sendDecision(callApi(moderationEndpoints.hideContent, { body }));
  evictFromCache(body.targetId);
  showToast('Contenido oculto');
}

export async function restoreContent(body: ContentTarget): Promise<void> {
  await sendDecision(callApi(moderationEndpoints.restoreContent, { body }));
  evictFromCache(body.targetId);
  showToast('Contenido restaurado');
}

export async function dismissReports(body: Target): Promise<void> {
  await sendDecision(callApi(moderationEndpoints.dismissReports, { body }));
  removeEntity(moderationCaseEntity, body.targetId);
  showToast('Reporte descartado');
}

export async function suspendAuthor(id: string, reason: string): Promise<void> {
  await sendDecision(callApi(adminUserEndpoints.suspendUser, { params: { id }, body: { reason } }));
  evictFromCache(id);
  showToast('Cuenta suspendida');
}

export async function blockMember(userId: string): Promise<void> {
  await callApi(blockEndpoints.blockMember, { params: { userId } });
  evictFromCache(userId);
  showToast('Persona bloqueada');
}

export async function unblockMember(userId: string): Promise<void> {
  await callApi(blockEndpoints.unblockMember, { params: { userId } });
  evictFromCache(userId);
  showToast('Persona desbloqueada');
}
