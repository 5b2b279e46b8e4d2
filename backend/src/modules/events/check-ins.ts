import type { CheckInResult, Guest } from '@reencuentro/contracts/check-ins';

import type { ViewerContext } from '#context';
import { ApiError, createFieldError } from '#http/api-error';
import { findHolderByCode } from '#modules/credentials/service';

import { getGuest } from './guests';
import { assertNotCancelled, getEventRow } from './queries';

/** A member who is not going is admitted only with `isWalkIn`, which leaves their answer as it is. */
export async function checkInMember(
  context: ViewerContext,
  eventId: string,
  userId: string,
  { isWalkIn }: { isWalkIn?: boolean } = {},
): Promise<CheckInResult> {
  assertNotCancelled(await getEventRow(context, eventId));
  const guest = await getGuest(context, eventId, userId);
  if (guest.isSuspended)
    throw new ApiError('check_in_member_suspended', `member ${userId} is suspended`);
  if (guest.checkedInAt) return { outcome: 'already_checked_in', guest };
  if (guest.answer !== 'going' && !isWalkIn) return { outcome: 'not_going', guest };

  // When two devices read one credential at once, the primary key admits only one.
  const checkIn = await context.database
    .insertInto('checkIns')
    .values({ eventId, userId, checkedInAt: context.clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .returning('userId')
    .executeTakeFirst();
  return {
    outcome: checkIn ? 'checked_in' : 'already_checked_in',
    guest: await getGuest(context, eventId, userId),
  };
}

export async function checkInByCode(
  context: ViewerContext,
  eventId: string,
  code: string,
): Promise<CheckInResult> {
  const holder = await findHolderByCode(context, code);
  if (!holder) throw createFieldError('check_in_code_invalid', 'code', 'is unknown or has expired');
  return checkInMember(context, eventId, holder.id);
}

export async function undoCheckIn(
  context: ViewerContext,
  eventId: string,
  userId: string,
): Promise<Guest> {
  await getEventRow(context, eventId);
  await context.database
    .deleteFrom('checkIns')
    .where('eventId', '=', eventId)
    .where('userId', '=', userId)
    .execute();
  return getGuest(context, eventId, userId);
}
