import { checkInEndpoints, type CheckInResult, type Guest } from '@reencuentro/contracts/check-ins';

import { callApi } from '@/api/client';

import { defineEntityType, invalidateQueries, putEntity } from './cache';

export const guestEntity = defineEntityType<Guest>('guest');

export function reloadGuests(): void {
  invalidateQueries(checkInEndpoints.listGuests, checkInEndpoints.countGuests);
}

function storeGuest(guest: Guest): void {
  putEntity(guestEntity, guest);
  reloadGuests();
}

function getGuestParams({ eventId, member }: Guest) {
  return { id: eventId, userId: member.id };
}

export async function checkInByCode(eventId: string, code: string): Promise<CheckInResult> {
  const result = await callApi(checkInEndpoints.checkInByCode, {
    params: { id: eventId },
    body: { code },
  });
  storeGuest(result.guest);
  return result;
}

export async function checkInGuest(
  guest: Guest,
  body: { isWalkIn?: boolean } = {},
): Promise<CheckInResult> {
  const result = await callApi(checkInEndpoints.checkInMember, {
    params: getGuestParams(guest),
    body,
  });
  storeGuest(result.guest);
  return result;
}

export async function undoCheckIn(guest: Guest): Promise<void> {
  storeGuest(await callApi(checkInEndpoints.undoCheckIn, { params: getGuestParams(guest) }));
}
