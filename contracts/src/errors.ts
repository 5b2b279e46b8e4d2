import { z } from 'zod';

import { accountErrorStatuses } from './accounts';
import { albumErrorStatuses } from './albums';
import { commonErrorStatuses } from './common';
import { connectionErrorStatuses } from './connections';
import { eventErrorStatuses } from './events';
import { mediaErrorStatuses } from './media';
import { memberErrorStatuses } from './members';
import { moderationErrorStatuses } from './moderation';
import { opportunityErrorStatuses } from './opportunities';
import { postErrorStatuses } from './posts';
import { studentRecordErrorStatuses } from './student-records';
import { tournamentErrorStatuses } from './tournaments';
import { userStatusSchema } from './users';

/** The HTTP status of every error code. */
export const errorStatuses = {
  ...commonErrorStatuses,
  ...accountErrorStatuses,
  ...connectionErrorStatuses,
  ...memberErrorStatuses,
  ...eventErrorStatuses,
  ...albumErrorStatuses,
  ...opportunityErrorStatuses,
  ...tournamentErrorStatuses,
  ...studentRecordErrorStatuses,
  ...moderationErrorStatuses,
  ...mediaErrorStatuses,
  ...postErrorStatuses,
};
export type ErrorCode = keyof typeof errorStatuses;

export const errorBodySchema = z.object({
  code: z.enum(Object.keys(errorStatuses) as ErrorCode[]),
  /** Technical English; the app chooses its own text by `code`. */
  message: z.string(),
  /** A message for each invalid field, by dotted path. */
  fields: z.record(z.string(), z.string()).optional(),
  /** The account's status, where that is the cause. */
  status: userStatusSchema.optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
