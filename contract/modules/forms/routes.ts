import { z } from 'zod';
import { personSchema } from '@contract/core/people';
import { idSchema, pageQuerySchema, pageSchema } from '@contract/kit/fields';
import { defineRoutes } from '@contract/kit/route';
import { decisionSchema, submissionSchema, templateDraftSchema, templateSchema } from './schemas';

export const templateRoutes = defineRoutes('forms', {
  list: {
    method: 'GET',
    path: '/forms/templates',
    summary: 'The company’s templates, by title',
    access: 'person-or-admin',
    query: pageQuerySchema,
    response: pageSchema(templateSchema),
  },
  get: {
    method: 'GET',
    path: '/forms/templates/:id',
    summary: 'One template',
    access: 'person-or-admin',
    response: templateSchema,
  },
  create: {
    method: 'POST',
    path: '/admin/forms/templates',
    summary: 'Create a template; the same `clientId` again returns the first one',
    access: 'admin',
    body: templateDraftSchema.extend({ clientId: idSchema.optional() }),
    response: templateSchema,
  },
  update: {
    method: 'PUT',
    path: '/admin/forms/templates/:id',
    summary: 'Change a template; submissions keep their content, and waiting ones go to the new approvers',
    access: 'admin',
    body: templateDraftSchema,
    response: templateSchema,
  },
  remove: {
    method: 'DELETE',
    path: '/admin/forms/templates/:id',
    summary: 'Delete a template that has no waiting requests; its submissions stay',
    access: 'admin',
  },
  approvers: {
    method: 'GET',
    path: '/admin/forms/approvers',
    summary: 'Active people with approver rights, by name',
    access: 'admin',
    query: pageQuerySchema,
    response: pageSchema(personSchema),
  },
});

const newSubmissionSchema = z.object({
  templateId: idSchema,
  clientId: idSchema.optional(),
  values: z.record(z.string(), z.unknown()),
});
export type NewSubmission = z.infer<typeof newSubmissionSchema>;

const submissionQuerySchema = pageQuerySchema.extend({ box: z.enum(['mine', 'pending', 'decided']).default('mine') });
export type SubmissionQuery = z.infer<typeof submissionQuerySchema>;

export const submissionRoutes = defineRoutes('forms', {
  submit: {
    method: 'POST',
    path: '/forms/submissions',
    summary: 'Submit `values` by field id, amounts in francs as typed; the same `clientId` again returns the first one',
    access: 'person',
    body: newSubmissionSchema,
    response: submissionSchema,
  },
  list: {
    method: 'GET',
    path: '/forms/submissions',
    summary: 'One’s own submissions, or as an approver the pending ones (oldest first) or the decided ones',
    access: 'person',
    query: submissionQuerySchema,
    response: pageSchema(submissionSchema),
  },
  get: {
    method: 'GET',
    path: '/forms/submissions/:id',
    summary: 'One submission, for its submitter and its approvers',
    access: 'person',
    response: submissionSchema,
  },
  decide: {
    method: 'POST',
    path: '/forms/submissions/:id/decision',
    summary: 'Approve or reject; the first decision stands',
    access: 'person',
    body: decisionSchema,
    response: submissionSchema,
  },
});
