import { z } from 'zod';

import { timestampSchema } from './common';
import { createLineSchema, createOptionalLineSchema, storableStringSchema } from './text';

export const MIN_GRAD_YEAR = 1950;
export const MIN_PASSWORD_LENGTH = 8;

export const emailSchema = z.string().trim().toLowerCase().min(1).max(254).check(z.email());
export const passwordSchema = storableStringSchema.min(MIN_PASSWORD_LENGTH).max(256);
/** A password that is compared with the stored hash and therefore has no minimum length. */
export const currentPasswordSchema = z.string().min(1).max(256);
export const fullNameSchema = createLineSchema(120);
export const citySchema = createLineSchema(80);
export const studentIdSchema = createOptionalLineSchema(40);
/** The server also rejects a year after the current one, which depends on its clock. */
export const gradYearSchema = z.int().min(MIN_GRAD_YEAR).max(9999);
export const gradYearQuerySchema = z.coerce.number<number>().pipe(gradYearSchema);

export const userStatusSchema = z.enum(['pending', 'approved', 'rejected', 'suspended']);
export type UserStatus = z.infer<typeof userStatusSchema>;

export const userRoleSchema = z.enum(['member', 'admin']);
export type UserRole = z.infer<typeof userRoleSchema>;

/** What any member may see of another: the author of a post, a row in a list. */
export const memberSummarySchema = z.object({
  id: z.string(),
  fullName: z.string(),
  gradYear: z.number().nullable(),
  role: userRoleSchema,
  photoKey: z.string().nullable(),
  photoUrl: z.string().nullable(),
});
export type MemberSummary = z.infer<typeof memberSummarySchema>;

/** A whole account, for its owner and for administrators. */
export const userSchema = memberSummarySchema.extend({
  email: z.string(),
  /** The owner entered a code that was sent to `email`. */
  isEmailConfirmed: z.boolean(),
  country: z.string().nullable(),
  city: z.string().nullable(),
  studentId: z.string().nullable(),
  company: z.string().nullable(),
  career: z.string().nullable(),
  jobTitle: z.string().nullable(),
  bio: z.string().nullable(),
  nickname: z.string().nullable(),
  nameAtSchool: z.string().nullable(),
  phone: z.string().nullable(),
  /** Whether the member's connections see `email` and `phone`. */
  sharesEmail: z.boolean(),
  sharesPhone: z.boolean(),
  status: userStatusSchema,
  rejectReason: z.string().nullable(),
  suspendReason: z.string().nullable(),
  memberNumber: z.string().nullable(),
  /** Changes to verified fields that wait for an administrator. */
  requestedFullName: z.string().nullable(),
  requestedGradYear: z.number().nullable(),
  /** Increases whenever the data that an administrator reviews changes. */
  version: z.number(),
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;
