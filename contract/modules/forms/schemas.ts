import { z } from 'zod';
import { idListSchema, idSchema, nameSchema, timeSchema } from '@contract/kit/fields';
import { promptDraftSchema, promptListSchema } from '@contract/kit/prompts';
import { formLimits } from './limits';

export const fieldTypes = ['text', 'number', 'amount', 'date', 'dateRange', 'choice', 'photo'] as const;
export const choiceFieldTypes = ['choice'] as const;

const fieldDraftSchema = promptDraftSchema.extend({ type: z.enum(fieldTypes), required: z.boolean().default(false) });
const fieldSchema = fieldDraftSchema.extend({ id: idSchema });
export type Field = z.infer<typeof fieldSchema>;

export const templateDraftSchema = z.object({
  title: nameSchema,
  fields: promptListSchema(fieldDraftSchema, choiceFieldTypes),
  approverIds: idListSchema(formLimits.approvers).min(1),
});
export type TemplateDraft = z.infer<typeof templateDraftSchema>;

export const templateSchema = z.object({
  id: idSchema,
  title: z.string(),
  fields: z.array(fieldSchema),
  approverIds: z.array(idSchema),
  /** Whether someone other than the viewer could decide. */
  canSubmit: z.boolean(),
  /** No approver is active, or a waiting request has none but its own submitter. */
  needsApprover: z.boolean(),
});
export type Template = z.infer<typeof templateSchema>;

const valueSchema = z.union([
  z.string(),
  z.number(),
  z.object({ rappen: z.number() }),
  z.object({ start: z.string(), end: z.string() }),
  z.array(z.string()),
]);
export type FieldValue = z.infer<typeof valueSchema>;

export const submissionSchema = z.object({
  id: idSchema,
  templateId: idSchema,
  userId: idSchema,
  /** The template's title and fields as they were at the time. */
  title: z.string(),
  fields: z.array(fieldSchema),
  /** By field id. Fields left empty are missing. */
  values: z.record(z.string(), valueSchema),
  attachmentKeys: z.array(idSchema),
  status: z.enum(['submitted', 'approved', 'rejected']),
  decidedBy: idSchema.nullable(),
  decisionComment: z.string().nullable(),
  decidedAt: timeSchema.nullable(),
  createdAt: timeSchema,
  canDecide: z.boolean(),
});
export type Submission = z.infer<typeof submissionSchema>;

export const decisionSchema = z.object({
  status: z.enum(['approved', 'rejected']),
  comment: z.string().trim().max(formLimits.commentLength).default(''),
});
export type Decision = z.infer<typeof decisionSchema>;
