import { z } from 'zod';
import { LIMITS } from './limits';
import {
  createTextSchema,
  emptySchema,
  idSchema,
  instantSchema,
  requestIdSchema,
} from './primitives';

export const flagReasonSchema = z.enum([
  'profanity',
  'off_platform_payment',
  'contact_details',
  'recast',
  'prohibited_goods',
  'explicit_photo',
  'check_failed',
]);
export type FlagReason = z.infer<typeof flagReasonSchema>;

export const moderationFindingSchema = z.object({
  reason: flagReasonSchema,
  /** The matched text, with a little context; empty when no text is involved. */
  excerpt: z.string(),
  /** The index of the photo with the finding; `null` for the listing's text. */
  photoIndex: z.int().nullable(),
});
export type ModerationFinding = z.infer<typeof moderationFindingSchema>;

export const reasonSchema = createTextSchema(LIMITS.messageLength).min(
  1,
  'Add a few words of explanation',
);

const reportTargetSchema = z.object({
  targetType: z.enum(['listing', 'user']),
  targetId: idSchema,
});
export type ReportTarget = z.infer<typeof reportTargetSchema>;

const moderationRecordSchema = reportTargetSchema.extend({
  id: idSchema,
  /** The reported user, or the seller of the reported listing. */
  targetUserId: idSchema,
  reason: reasonSchema,
  createdAt: instantSchema,
});

/** `reports/{targetType}_{targetId}_{reporterId}`. */
export const reportSchema = moderationRecordSchema.extend({
  reporterId: idSchema,
  source: z.enum(['user', 'ai']),
  status: z.enum(['open', 'resolved']),
  findings: z.array(moderationFindingSchema),
});
export type Report = z.infer<typeof reportSchema>;

export const moderationDecisionSchema = z.enum(['approve', 'remove', 'suspend']);
export type ModerationDecision = z.infer<typeof moderationDecisionSchema>;

/** `moderationActions/{requestId}`: a staff decision and what is needed to undo it. */
export const moderationActionSchema = moderationRecordSchema.extend({
  actorId: idSchema,
  decision: moderationDecisionSchema,
  resolvedReportIds: z.array(idSchema),
  wasPendingReview: z.boolean(),
  undo: z.object({ actorId: idSchema, reason: reasonSchema, createdAt: instantSchema }).nullable(),
});
export type ModerationAction = z.infer<typeof moderationActionSchema>;

export const moderationCallables = {
  createReport: {
    request: reportTargetSchema.extend({ reason: reasonSchema }),
    response: emptySchema,
  },
  moderateTarget: {
    request: reportTargetSchema.extend({
      requestId: requestIdSchema,
      decision: moderationDecisionSchema,
      reason: reasonSchema,
    }),
    response: emptySchema,
  },
  undoModeration: {
    request: z.object({ actionId: idSchema, reason: reasonSchema }),
    response: emptySchema,
  },
};
