import { z } from 'zod';
import {
  idListSchema,
  idSchema,
  languageSchema,
  nameSchema,
  pageQuerySchema,
  pageSchema,
  searchTextSchema,
} from '@contract/kit/fields';
import { defineRoutes } from '@contract/kit/route';
import { because } from '@contract/kit/validation';
import { limits } from '@contract/limits';
import { moduleIdSchema } from '@contract/module-ids';
import { refuse } from './refusals';

/** What any colleague may see of a person, with or without the directory. */
export const personSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  department: z.string(),
  role: z.string(),
  photoKey: idSchema.nullable(),
  status: z.enum(['active', 'deactivated']),
});
export type Person = z.infer<typeof personSchema>;

export const userSchema = personSchema.extend({
  companyId: idSchema,
  username: z.string(),
  workPhone: z.string().nullable(),
  location: z.string(),
  photoUrl: z.string().nullable(),
  language: z.string(),
  isAdmin: z.boolean(),
  isApprover: z.boolean(),
  groupIds: z.array(idSchema),
});
export type User = z.infer<typeof userSchema>;

/** Usernames and company codes ignore case and surrounding spaces. */
export const loginNameSchema = z.string().normalize('NFC').trim().toLowerCase().min(1).max(64);
export const newLoginNameSchema = loginNameSchema.refine(
  (name) => /^[\p{L}\p{N}._-]*$/u.test(name),
  because(refuse('invalid-username')),
);

const detailSchema = z.string().normalize('NFC').trim().max(limits.nameLength);

export const userChangesSchema = z
  .object({
    displayName: nameSchema,
    department: detailSchema,
    role: detailSchema,
    location: detailSchema,
    /** In any usual spelling; stored as E.164. Empty or null removes it. */
    workPhone: z.string().trim().max(40).nullable(),
    language: languageSchema,
    isAdmin: z.boolean(),
    isApprover: z.boolean(),
    groupIds: idListSchema(limits.groupsPerAudience),
  })
  .partial();
export type UserChanges = z.infer<typeof userChangesSchema>;

export const newUserSchema = userChangesSchema.extend({ username: newLoginNameSchema, displayName: nameSchema });
export type NewUser = z.infer<typeof newUserSchema>;

export const issuedLoginSchema = z.object({ user: userSchema, password: z.string() });
export type IssuedLogin = z.infer<typeof issuedLoginSchema>;

const accountSchema = userSchema.extend({
  /** Whether the person has yet to choose their first own password. */
  neverSignedIn: z.boolean(),
});
export type Account = z.infer<typeof accountSchema>;

export const peopleRoutes = defineRoutes(null, {
  list: {
    method: 'GET',
    path: '/people',
    summary: 'Active colleagues for pickers, by name; `module` keeps those who have that module',
    access: 'person',
    query: pageQuerySchema.extend({ q: searchTextSchema.optional(), module: moduleIdSchema.optional() }),
    response: pageSchema(personSchema),
  },
  lookUp: {
    method: 'POST',
    path: '/people/look-up',
    summary: 'Names and photos for known ids, leavers included',
    access: 'person',
    body: z.object({ ids: idListSchema(limits.peoplePerRequest) }),
    response: z.object({ items: z.array(personSchema) }),
  },
});

export const userAdminRoutes = defineRoutes(null, {
  list: {
    method: 'GET',
    path: '/admin/users',
    summary: 'All accounts, by name',
    access: 'admin',
    query: pageQuerySchema.extend({
      q: searchTextSchema.optional(),
      status: personSchema.shape.status.optional(),
      only: z.enum(['admins', 'approvers', 'never-signed-in']).optional(),
      groupId: idSchema.optional(),
    }),
    response: pageSchema(accountSchema),
  },
  get: { method: 'GET', path: '/admin/users/:id', summary: 'One account', access: 'admin', response: accountSchema },
  neverSignedIn: {
    method: 'GET',
    path: '/admin/users/never-signed-in',
    summary: 'All active people who never signed in, by department and name',
    access: 'admin',
    response: z.object({ items: z.array(userSchema.pick({ id: true, displayName: true, groupIds: true })) }),
  },
  reissue: {
    method: 'POST',
    path: '/admin/users/reissue',
    summary: 'Issue new passwords to those of these people who still have never signed in',
    access: 'admin',
    body: z.object({ userIds: idListSchema(limits.pageSize) }),
    response: z.object({ items: z.array(issuedLoginSchema) }),
  },
  create: {
    method: 'POST',
    path: '/admin/users',
    summary: 'Create an account; the issued password is shown only here',
    access: 'admin',
    body: newUserSchema,
    response: issuedLoginSchema,
  },
  update: {
    method: 'PATCH',
    path: '/admin/users/:id',
    summary: 'Change an account',
    access: 'admin',
    body: userChangesSchema,
    response: userSchema,
  },
  deactivate: {
    method: 'POST',
    path: '/admin/users/:id/deactivate',
    summary: 'Deactivate a leaver and cut their sessions',
    access: 'admin',
    response: userSchema,
  },
  reactivate: {
    method: 'POST',
    path: '/admin/users/:id/reactivate',
    summary: 'Let a leaver sign in again',
    access: 'admin',
    response: userSchema,
  },
  resetPassword: {
    method: 'POST',
    path: '/admin/users/:id/reset-password',
    summary: 'Issue a new password, lift a lock and cut all sessions',
    access: 'admin',
    response: issuedLoginSchema,
  },
  signOut: {
    method: 'POST',
    path: '/admin/users/:id/sign-out',
    summary: 'Sign a person out on all devices',
    access: 'admin',
  },
});
