import { z } from 'zod';

import { describeRule, timestampSchema } from './common';
import { createLineSchema } from './text';

export const MIN_POLL_OPTIONS = 2;
export const MAX_POLL_OPTIONS = 6;
export const MAX_POLL_DAYS = 7;

export const newPollSchema = z.object({
  options: z
    .array(createLineSchema(100))
    .min(MIN_POLL_OPTIONS)
    .max(MAX_POLL_OPTIONS)
    .refine(
      (labels) => new Set(labels.map((label) => label.toLowerCase())).size === labels.length,
      describeRule('duplicate_poll_option', 'must be distinct'),
    ),
  durationDays: z.int().min(1).max(MAX_POLL_DAYS),
});
export type NewPoll = z.output<typeof newPollSchema>;

export const pollSchema = z.object({
  /** `voteCount` is null until the viewer has voted or the poll has closed. */
  options: z.array(
    z.object({ id: z.string(), label: z.string(), voteCount: z.number().nullable() }),
  ),
  closesAt: timestampSchema,
  isClosed: z.boolean(),
  votedOptionId: z.string().nullable(),
});
export type Poll = z.infer<typeof pollSchema>;
