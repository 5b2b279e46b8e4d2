// What anyone may learn from a code, without an account.
import { credentialEndpoints, type CredentialHolder } from '@reencuentro/contracts/credentials';
import { buildPath, serverPaths } from '@reencuentro/contracts/links';
import type { FastifyReply } from 'fastify';

import type { AppContext } from '#context';
import { ApiError } from '#http/api-error';
import type { RateLimit } from '#http/rate-limits';
import { sendMedia } from '#modules/media/downloads';

import { findHolderByCode } from './service';

const FAILED_VERIFICATION_LIMIT: RateLimit = {
  name: 'failed_verifications',
  maxCount: 30,
  windowSeconds: 5 * 60,
};

/** Every public lookup goes through here, so that no route allows unlimited guesses. */
async function findHolderWithinLimit(context: AppContext, code: string, ipAddress: string) {
  await context.rateLimiter.consume(FAILED_VERIFICATION_LIMIT, ipAddress);
  const holder = await findHolderByCode(context, code);
  if (holder) await context.rateLimiter.refund(FAILED_VERIFICATION_LIMIT, ipAddress);
  return holder;
}

/** The holder of a valid code, with a photo URL that works only as long as the code does. */
export async function verifyCode(
  context: AppContext,
  code: string,
  ipAddress: string,
): Promise<CredentialHolder | undefined> {
  const holder = await findHolderWithinLimit(context, code, ipAddress);
  if (!holder) return undefined;
  const { name, gradYear, memberNumber, photoKey } = holder;
  const photoPath = buildPath(credentialEndpoints.getCredentialPhoto.path, { code });
  const photoUrl = photoKey && `${context.config.PUBLIC_URL}${serverPaths.api}${photoPath}`;
  return { name, gradYear, memberNumber, photoUrl };
}

export async function sendHolderPhoto(
  context: AppContext,
  reply: FastifyReply,
  code: string,
): Promise<FastifyReply> {
  const holder = await findHolderWithinLimit(context, code, reply.request.ip);
  if (!holder?.photoKey) throw new ApiError('not_found', 'code is not valid or has no photo');
  return sendMedia(context, reply.header('x-robots-tag', 'noindex'), {
    key: holder.photoKey,
    size: 'thumbnail',
    viewerId: holder.id,
    cacheControl: 'no-store',
  });
}
