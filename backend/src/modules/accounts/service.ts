import type { Login, ProfileUpdate, Registration, Session } from '@reencuentro/contracts/accounts';
import { MIN_GRAD_YEAR, type User, type UserStatus } from '@reencuentro/contracts/users';

import { type AppContext, runInTransaction, type ViewerContext } from '#context';
import { ApiError, createFieldError, requireFound } from '#http/api-error';
import { createStatusError } from '#http/authentication';
import { replaceMedia } from '#modules/media/service';
import { addPhotoUrl } from '#modules/members/summary';
import { getCurrentYear } from '#modules/school/time';

import { authenticateUser, hashPassword } from './passwords';
import { insertUser, lockUser, selectUsers, updateUser, type UserRow } from './queries';
import { scheduleReviewNotice } from './review-notice';
import { createSession } from './sessions';

// A change to one of these invalidates an administrator's review in progress.
const REVIEWED_FIELDS = [
  'fullName',
  'gradYear',
  'country',
  'city',
  'studentId',
  'requestedFullName',
  'requestedGradYear',
] as const;

function assertGradYear(context: AppContext, gradYear: number): void {
  const currentYear = getCurrentYear(context);
  if (gradYear <= currentYear) return;
  const problem = `must be between ${MIN_GRAD_YEAR} and ${currentYear}, received ${gradYear}`;
  throw createFieldError('invalid_input', 'gradYear', problem);
}

export function assertStatus(user: UserRow, ...expectedStatuses: UserStatus[]): void {
  if (expectedStatuses.includes(user.status)) return;
  throw new ApiError(
    'invalid_status_transition',
    `status must be ${expectedStatuses.join(' or ')}, but user ${user.id} is ${user.status}`,
  );
}

export async function registerApplicant(
  context: AppContext,
  { password, ...application }: Registration,
): Promise<Session> {
  assertGradYear(context, application.gradYear);
  const passwordHash = await hashPassword(password);
  return runInTransaction(context, async (context) => {
    const user = await insertUser(context.database, {
      ...application,
      passwordHash,
      createdAt: context.clock.now(),
      termsAcceptedAt: context.clock.now(),
    });
    await scheduleReviewNotice(context);
    return createSession(context, user);
  });
}

/** Creates a staff account, which has no class year and therefore no member number. */
export async function createAdmin(
  { database, clock }: Pick<AppContext, 'database' | 'clock'>,
  { email, fullName, password }: Login & { fullName: string },
): Promise<UserRow> {
  const passwordHash = await hashPassword(password);
  return insertUser(database, {
    email,
    fullName,
    passwordHash,
    role: 'admin',
    status: 'approved',
    createdAt: clock.now(),
  });
}

export async function signIn(context: AppContext, login: Login): Promise<Session> {
  const user = await authenticateUser(context, login);
  if (user.status === 'suspended') throw createStatusError(user.status);
  return createSession(context, user);
}

export async function getOwnAccount(context: ViewerContext): Promise<User> {
  const { id } = context.viewer;
  const user = await selectUsers(context.database).where('id', '=', id).executeTakeFirst();
  return addPhotoUrl(context, requireFound(user, 'user', id));
}

/** The credential vouches for a member's name and class year, so changing them needs a review. */
function deferVerifiedFields(
  user: UserRow,
  { fullName, gradYear, ...otherFields }: ProfileUpdate,
): Partial<UserRow> {
  return {
    ...otherFields,
    requestedFullName: fullName === user.fullName ? null : fullName,
    requestedGradYear: gradYear === user.gradYear ? null : gradYear,
  };
}

export function updateOwnAccount(context: ViewerContext, update: ProfileUpdate): Promise<User> {
  if (update.gradYear !== undefined) assertGradYear(context, update.gradYear);
  return runInTransaction(context, async (context) => {
    const user = await lockUser(context.database, context.viewer.id);
    await replaceMedia(context, user.photoKey, update.photoKey, {
      targetId: user.id,
      fieldName: 'photoKey',
    });
    const changes: Partial<UserRow> =
      user.status === 'approved' ? deferVerifiedFields(user, update) : update;
    const needsNewReview = REVIEWED_FIELDS.some(
      (field) => changes[field] !== undefined && changes[field] !== user[field],
    );
    const requestsChange = (['requestedFullName', 'requestedGradYear'] as const).some(
      (field) => changes[field] && changes[field] !== user[field],
    );
    if (requestsChange) await scheduleReviewNotice(context);
    const version = user.version + Number(needsNewReview);
    return addPhotoUrl(
      context,
      await updateUser(context.database, user.id, { ...changes, version }),
    );
  });
}

export function resubmitApplication(context: ViewerContext): Promise<User> {
  return runInTransaction(context, async (context) => {
    const user = await lockUser(context.database, context.viewer.id);
    // Accepting `pending` makes a retry after a lost response succeed.
    assertStatus(user, 'rejected', 'pending');
    if (user.status === 'rejected') await scheduleReviewNotice(context);
    return addPhotoUrl(
      context,
      await updateUser(context.database, user.id, { status: 'pending', rejectReason: null }),
    );
  });
}
