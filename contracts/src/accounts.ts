import { z } from 'zod';

import { describeRule, idSchema } from './common';
import { countrySchema } from './countries';
import type { Endpoints } from './endpoint';
import { createOptionalLineSchema, createOptionalParagraphSchema } from './text';
import {
  citySchema,
  currentPasswordSchema,
  emailSchema,
  fullNameSchema,
  gradYearSchema,
  passwordSchema,
  studentIdSchema,
  userSchema,
} from './users';

export const EMAIL_CODE_LENGTH = 6;
export const EMAIL_CODE_LIFETIME_MINUTES = 15;
export const MAX_EMAIL_CODE_ATTEMPTS = 5;
export const MAX_BIO_LENGTH = 300;

export const accountErrorStatuses = {
  invalid_code: 400,
  wrong_password: 400,
  invalid_credentials: 401,
  email_taken: 409,
  invalid_status_transition: 409,
  last_admin: 409,
} as const;

const emailCodeSchema = z.string().trim().length(EMAIL_CODE_LENGTH).regex(/^\d+$/);

/** The data that an administrator reviews. */
export const applicationSchema = z.object({
  fullName: fullNameSchema,
  gradYear: gradYearSchema,
  country: countrySchema,
  city: citySchema,
  studentId: studentIdSchema,
});

export const registrationSchema = applicationSchema.extend({
  email: emailSchema,
  password: passwordSchema,
});
export type Registration = z.output<typeof registrationSchema>;

export const loginSchema = z.object({ email: emailSchema, password: currentPasswordSchema });
export type Login = z.output<typeof loginSchema>;

export const resetRequestSchema = z.object({ email: emailSchema });

export const resetConfirmationSchema = z.object({
  email: emailSchema,
  code: emailCodeSchema,
  password: passwordSchema,
});
export type ResetConfirmation = z.output<typeof resetConfirmationSchema>;

export const passwordChangeSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: passwordSchema,
});
export type PasswordChange = z.output<typeof passwordChangeSchema>;

export const emailChangeSchema = z.object({
  email: emailSchema,
  currentPassword: currentPasswordSchema,
});
export type EmailChange = z.output<typeof emailChangeSchema>;

export const emailConfirmationSchema = z.object({ code: emailCodeSchema });

/** Drops the separators of a phone number: `+56 9 1234-5678` gives `+56912345678`. */
export function normalizePhone(phone: string): string {
  return phone.replace(/[\s().\p{Pd}\p{Cf}]/gu, '');
}

// Members live in many countries, and a WhatsApp link needs the country code.
const phoneSchema = createOptionalLineSchema(30).refine(
  (phone) => !phone || /^\+[1-9]\d{6,14}$/.test(normalizePhone(phone)),
  describeRule('invalid_phone', 'must be an international number that starts with +'),
);

export const profileUpdateSchema = applicationSchema.partial().extend({
  photoKey: idSchema.nullable().optional(),
  nickname: createOptionalLineSchema(40),
  nameAtSchool: createOptionalLineSchema(120),
  phone: phoneSchema,
  sharesEmail: z.boolean().optional(),
  sharesPhone: z.boolean().optional(),
  company: createOptionalLineSchema(100),
  career: createOptionalLineSchema(100),
  jobTitle: createOptionalLineSchema(100),
  bio: createOptionalParagraphSchema(MAX_BIO_LENGTH),
});
export type ProfileUpdate = z.output<typeof profileUpdateSchema>;

const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

export const accountEndpoints = {
  register: {
    method: 'POST',
    path: '/auth/register',
    summary: 'Create a pending account and a session',
    access: 'public',
    body: registrationSchema,
    response: sessionSchema,
    successStatus: 201,
  },
  login: {
    method: 'POST',
    path: '/auth/login',
    summary: 'Create a session',
    access: 'public',
    body: loginSchema,
    response: sessionSchema,
  },
  requestPasswordReset: {
    method: 'POST',
    path: '/auth/reset-request',
    summary: 'E-mail a reset code; the response is the same for an unknown address',
    access: 'public',
    body: resetRequestSchema,
  },
  confirmPasswordReset: {
    method: 'POST',
    path: '/auth/reset-confirm',
    summary: 'Set a new password with a reset code and end all sessions',
    access: 'public',
    body: resetConfirmationSchema,
  },
  logout: {
    method: 'POST',
    path: '/auth/logout',
    summary: 'End the current session',
    access: 'authenticated',
  },
  getMe: {
    method: 'GET',
    path: '/me',
    summary: "Get the caller's account",
    access: 'authenticated',
    response: userSchema,
  },
  updateMe: {
    method: 'PATCH',
    path: '/me',
    summary: "Edit the caller's account; after approval, fullName and gradYear await review",
    access: 'authenticated',
    body: profileUpdateSchema,
    response: userSchema,
  },
  resubmitApplication: {
    method: 'POST',
    path: '/me/resubmit',
    summary: 'Return a rejected application to the queue',
    access: 'authenticated',
    response: userSchema,
  },
  changePassword: {
    method: 'POST',
    path: '/me/password',
    summary: 'Change the password and end the other sessions',
    access: 'authenticated',
    body: passwordChangeSchema,
  },
  requestEmailConfirmation: {
    method: 'POST',
    path: '/me/email/confirm-request',
    summary: "E-mail a confirmation code to the account's address",
    access: 'authenticated',
  },
  requestEmailChange: {
    method: 'POST',
    path: '/me/email/change-request',
    summary: 'E-mail a confirmation code to a new address; the old one stays until it is entered',
    access: 'authenticated',
    body: emailChangeSchema,
  },
  confirmEmail: {
    method: 'POST',
    path: '/me/email/confirm',
    summary: "Make the address that received the code the account's confirmed address",
    access: 'authenticated',
    body: emailConfirmationSchema,
    response: userSchema,
  },
} satisfies Endpoints;
