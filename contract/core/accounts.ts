import { z } from 'zod';
import { defineServerEvents } from '@contract/kit/event';
import { defineRoutes } from '@contract/kit/route';
import { limits } from '@contract/limits';
import { moduleIdSchema } from '@contract/module-ids';
import { companySchema } from './companies';
import { moduleViewSchema } from './modules';
import { loginNameSchema, userSchema } from './people';

const typedPasswordSchema = z.string().min(1).max(limits.passwordMaxLength);

export const signInSchema = z.object({
  companyCode: loginNameSchema,
  username: loginNameSchema,
  password: typedPasswordSchema,
});

export const passwordChangeSchema = z.object({
  currentPassword: typedPasswordSchema,
  newPassword: z.string().min(limits.passwordMinLength).max(limits.passwordMaxLength),
});

export const meSchema = z.object({
  user: userSchema,
  company: companySchema,
  /** What is on for this person, in the company's order. */
  modules: z.array(moduleIdSchema),
  moduleViews: z.partialRecord(moduleIdSchema, moduleViewSchema),
  dataEpoch: z.string(),
});
export type Me = z.infer<typeof meSchema>;

export const accountRoutes = defineRoutes(null, {
  signIn: {
    method: 'POST',
    path: '/auth/sign-in',
    summary: 'Start a session',
    access: 'public',
    body: signInSchema,
    response: z.object({ token: z.string(), user: userSchema, mustChangePassword: z.boolean() }),
  },
  changePassword: {
    method: 'POST',
    path: '/auth/password',
    summary: 'Set a new password and cut the other sessions',
    access: 'session',
    body: passwordChangeSchema,
  },
  signOut: { method: 'POST', path: '/auth/sign-out', summary: 'End this session', access: 'session' },
  signOutOthers: {
    method: 'POST',
    path: '/auth/sign-out-others',
    summary: 'End every session but this one',
    access: 'person',
  },
  me: {
    method: 'GET',
    path: '/me',
    summary: 'The person, their company and their modules',
    access: 'person',
    response: meSchema,
  },
});

export const accountEvents = defineServerEvents({
  ready: {
    name: 'session:ready',
    summary: 'The socket is subscribed; catch up now. A new `dataEpoch` means that a backup was restored',
    payload: z.object({ dataEpoch: z.string() }),
  },
});
