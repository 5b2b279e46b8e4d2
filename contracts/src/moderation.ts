import { z } from 'zod';

import { createPageSchema, idSchema, pageQuerySchema, timestampSchema } from './common';
import type { Endpoints } from './endpoint';
import { mediaKindSchema, mediaSchema } from './media';
import { createParagraphSchema } from './text';
import { memberSummarySchema, userStatusSchema } from './users';

/** The free text of a report; `reason` also has room for the category that precedes it. */
export const MAX_REPORT_DETAILS_LENGTH = 500;
const MAX_REPORT_REASON_LENGTH = MAX_REPORT_DETAILS_LENGTH + 100;

export const moderationErrorStatuses = { admin_block: 403 } as const;

const targetTypeSchema = z.enum(['post', 'comment', 'photo', 'opportunity', 'user']);
export type TargetType = z.infer<typeof targetTypeSchema>;

const targetSchema = z.object({ targetType: targetTypeSchema, targetId: idSchema });
export type Target = z.infer<typeof targetSchema>;

/** A profile is not hidden; its owner is suspended. */
const contentTargetSchema = targetSchema.extend({ targetType: targetTypeSchema.exclude(['user']) });
export type ContentTarget = z.infer<typeof contentTargetSchema>;

const newReportSchema = targetSchema.extend({
  reason: createParagraphSchema(MAX_REPORT_REASON_LENGTH),
});
export type NewReport = z.infer<typeof newReportSchema>;

const reportSchema = targetSchema.extend({
  id: z.string(),
  reporterId: z.string(),
  reason: z.string(),
  createdAt: timestampSchema,
});
export type Report = z.infer<typeof reportSchema>;

/** `closed`: the reports were dismissed, the content restored or the member suspended. */
export const caseStatusSchema = z.enum(['open', 'hidden', 'closed']);
export type CaseStatus = z.infer<typeof caseStatusSchema>;

/** A reported or hidden item with its reports. */
const moderationCaseSchema = z.object({
  /** The id of the target. */
  id: z.string(),
  targetType: targetTypeSchema,
  status: caseStatusSchema,
  /** When the case got its status. */
  updatedAt: timestampSchema,
  /** The owner of a profile; null for an album's photo, which belongs to the school. */
  author: memberSummarySchema.extend({ status: userStatusSchema }).nullable(),
  title: z.string().nullable(),
  text: z.string().nullable(),
  /** The item's other texts, such as a poll's options. */
  details: z.array(z.string()),
  media: z.array(mediaSchema.extend({ kind: mediaKindSchema })),
  /** The app path that shows the item while it is visible. */
  targetRoute: z.string(),
  reportCount: z.number(),
  /** The most recent ones. */
  reports: z.array(
    reportSchema
      .pick({ id: true, reason: true, createdAt: true })
      .extend({ reporterName: z.string() }),
  ),
});
export type ModerationCase = z.infer<typeof moderationCaseSchema>;

const caseQuerySchema = pageQuerySchema.extend({ status: caseStatusSchema.default('open') });
export type CaseQuery = z.output<typeof caseQuerySchema>;

export const moderationEndpoints = {
  createReport: {
    method: 'POST',
    path: '/reports',
    summary: "Report a visible item; a repeat replaces the reason of the caller's earlier report",
    body: newReportSchema,
    response: reportSchema,
    successStatus: 201,
  },
  listModerationCases: {
    method: 'GET',
    path: '/admin/reports',
    summary: 'List reported or hidden items: open ones oldest first, the others newest first',
    access: 'admin',
    query: caseQuerySchema,
    response: createPageSchema(moderationCaseSchema),
  },
  countOpenReports: {
    method: 'GET',
    path: '/admin/report-count',
    summary: 'Count the reported items that wait for a decision',
    access: 'admin',
    response: z.object({ openCount: z.number() }),
  },
  dismissReports: {
    method: 'POST',
    path: '/admin/reports/dismiss',
    summary: "Close an item's open reports and leave it visible",
    access: 'admin',
    body: targetSchema,
  },
  hideContent: {
    method: 'POST',
    path: '/admin/content/hide',
    summary: 'Hide an item, reported or not',
    access: 'admin',
    body: contentTargetSchema,
  },
  restoreContent: {
    method: 'POST',
    path: '/admin/content/restore',
    summary: 'Make a hidden item visible again',
    access: 'admin',
    body: contentTargetSchema,
  },
} satisfies Endpoints;
