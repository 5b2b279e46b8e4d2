import { buildPath, linkPaths } from '@reencuentro/contracts/links';
import {
  MAX_OPPORTUNITIES_PER_DAY,
  type Opportunity,
  type OpportunityFields,
  type OpportunityType,
} from '@reencuentro/contracts/opportunities';
import { normalizeSearchText } from '@reencuentro/contracts/text';
import { secondsInDay } from 'date-fns/constants';

import type { AppContext, ViewerContext } from '#context';
import { ApiError, createFieldError } from '#http/api-error';
import { createResource, isRepeatedRequest } from '#http/idempotency';
import type { RateLimit } from '#http/rate-limits';
import { notifyEveryone } from '#modules/notifications/delivery';

import { getOpportunity, getSchoolDate } from './queries';

const PUBLICATION_LIMIT: RateLimit = {
  name: 'opportunities',
  maxCount: MAX_OPPORTUNITIES_PER_DAY,
  windowSeconds: secondsInDay,
  errorCode: 'opportunity_limit_reached',
};

const notificationTitles: Record<OpportunityType, string> = {
  job: 'Nueva oferta de empleo',
  benefit: 'Nuevo beneficio',
};

function assertCurrentExpiry(context: AppContext, expiresAt: string): void {
  const today = getSchoolDate(context);
  if (expiresAt < today) {
    throw createFieldError(
      'expiry_in_past',
      'expiresAt',
      `must be ${today} or later, received ${expiresAt}`,
    );
  }
}

async function getEditableOpportunity(context: ViewerContext, id: string): Promise<Opportunity> {
  const opportunity = await getOpportunity(context, id);
  if (!opportunity.canEdit)
    throw new ApiError('forbidden', `opportunity ${id} belongs to another member`);
  return opportunity;
}

export async function createOpportunity(
  context: ViewerContext,
  fields: OpportunityFields,
): Promise<Opportunity> {
  if (!(await isRepeatedRequest(context))) {
    assertCurrentExpiry(context, fields.expiresAt);
    if (context.viewer.role !== 'admin')
      await context.rateLimiter.consume(PUBLICATION_LIMIT, context.viewer.id);
  }
  const opportunityId = await createResource(context, async (context, id) => {
    const { database, viewer, clock } = context;
    await database
      .insertInto('opportunities')
      .values({
        ...fields,
        id,
        normalizedCity: normalizeSearchText(fields.city),
        authorId: viewer.id,
        isOfficial: viewer.role === 'admin',
        createdAt: clock.now(),
      })
      .execute();
    await notifyEveryone(context, {
      category: 'opportunities',
      title: notificationTitles[fields.type],
      body: `${fields.title} · ${fields.organization} · ${fields.city}`,
      targetRoute: buildPath(linkPaths.opportunity, { id }),
      targetIds: [id],
      actorId: viewer.id,
    });
  });
  return getOpportunity(context, opportunityId);
}

export async function updateOpportunity(
  context: ViewerContext,
  id: string,
  changes: Partial<OpportunityFields>,
): Promise<Opportunity> {
  const { expiresAt, isOfficial } = await getEditableOpportunity(context, id);
  if (changes.expiresAt && changes.expiresAt !== expiresAt)
    assertCurrentExpiry(context, changes.expiresAt);
  await context.database
    .updateTable('opportunities')
    .set({
      ...changes,
      normalizedCity: changes.city && normalizeSearchText(changes.city),
      // The badge does not cover changes by an author who is no longer an administrator.
      isOfficial: isOfficial && context.viewer.role === 'admin',
    })
    .where('id', '=', id)
    .execute();
  return getOpportunity(context, id);
}

export async function deleteOpportunity(context: ViewerContext, id: string): Promise<void> {
  await getEditableOpportunity(context, id);
  await context.database.deleteFrom('opportunities').where('id', '=', id).execute();
}
