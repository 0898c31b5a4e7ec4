import { z } from 'zod';
import { idSchema, languageSchema } from '@contract/kit/fields';
import { defineRoutes } from '@contract/kit/route';
import { userSchema } from './people';

export const profileRoutes = defineRoutes(null, {
  update: {
    method: 'PATCH',
    path: '/me',
    summary: 'Change one’s own photo (a `mediaKey`, or null) or preferred language',
    access: 'person',
    body: z.object({ photoKey: idSchema.nullable(), language: languageSchema }).partial(),
    response: userSchema,
  },
});
