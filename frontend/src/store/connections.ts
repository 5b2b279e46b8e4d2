import { connectionEndpoints } from '@reencuentro/contracts/connections';
import { type ConnectionState, type Member, memberEndpoints } from '@reencuentro/contracts/members';

import { callApi } from '@/api/client';
import { hasErrorCode } from '@/api/request-error';

import { invalidateQueries, patchEntity } from './cache';
import { memberEntity, profileEntity } from './members';

function setConnection(
  memberId: string,
  connectionState: ConnectionState,
  connectionId: string | null = null,
): void {
  patchEntity(memberEntity, memberId, () => ({ connectionState, connectionId }));
  patchEntity(profileEntity, memberId, () => ({ connectionState, connectionId }));
  invalidateQueries(
    connectionEndpoints.listConnections,
    connectionEndpoints.listConnectionRequests,
    connectionEndpoints.countConnectionRequests,
    memberEndpoints.getMember,
    memberEndpoints.listMutualConnections,
  );
}

export async function requestConnection(member: Member): Promise<void> {
  const { id, status } = await callApi(connectionEndpoints.requestConnection, {
    body: { toId: member.id },
  });
  setConnection(member.id, status === 'accepted' ? 'connected' : 'sent', id);
}

export async function acceptConnection({ id, connectionId }: Member): Promise<void> {
  if (!connectionId) return;
  try {
    await callApi(connectionEndpoints.acceptConnection, { params: { id: connectionId } });
    setConnection(id, 'connected', connectionId);
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) setConnection(id, 'none');
    throw error;
  }
}

/** Declines a received request, cancels a sent one, or removes a connection. */
export async function endConnection({ id, connectionId, connectionState }: Member): Promise<void> {
  if (!connectionId) return;
  const { declineConnection, deleteConnection } = connectionEndpoints;
  try {
    await callApi(connectionState === 'received' ? declineConnection : deleteConnection, {
      params: { id: connectionId },
    });
  } catch (error) {
    // The other member may have ended it first.
    if (!hasErrorCode(error, 'not_found')) throw error;
  }
  setConnection(id, 'none');
}
