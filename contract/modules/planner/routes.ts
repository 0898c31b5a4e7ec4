import { z } from 'zod';
import { idSchema, pageQuerySchema, pageSchema, searchTextSchema } from '@contract/kit/fields';
import { instantSchema } from '@contract/kit/instant';
import { defineRoutes } from '@contract/kit/route';
import {
  availabilitySchema,
  bookingDraftSchema,
  bookingSchema,
  replySchema,
  resourceDraftSchema,
  resourceSchema,
} from './schemas';

const periodQuerySchema = pageQuerySchema.extend({ start: instantSchema.optional(), end: instantSchema.optional() });
export type PeriodQuery = z.infer<typeof periodQuerySchema>;

export const bookingRoutes = defineRoutes('planner', {
  list: {
    method: 'GET',
    path: '/bookings',
    summary: 'The bookings that the person organises or is invited to and that overlap the period, earliest first',
    access: 'person',
    query: periodQuerySchema,
    response: pageSchema(bookingSchema),
  },
  invitations: {
    method: 'GET',
    path: '/bookings/invitations',
    summary: 'The invitations that the person has not answered, earliest first',
    access: 'person',
    query: pageQuerySchema,
    response: pageSchema(bookingSchema),
  },
  get: { method: 'GET', path: '/bookings/:id', summary: 'One booking', access: 'person', response: bookingSchema },
  create: {
    method: 'POST',
    path: '/bookings',
    summary: 'Book; a clash gets 409 and saves nothing, and the same `clientId` again returns the first booking',
    access: 'person',
    body: bookingDraftSchema.safeExtend({ clientId: idSchema.optional() }),
    response: bookingSchema,
  },
  update: {
    method: 'PUT',
    path: '/bookings/:id',
    summary: 'Change one’s booking; at a new time the invitees are asked again',
    access: 'person',
    body: bookingDraftSchema,
    response: bookingSchema,
  },
  cancel: { method: 'DELETE', path: '/bookings/:id', summary: 'Cancel one’s booking', access: 'person' },
  reply: {
    method: 'PUT',
    path: '/bookings/:id/response',
    summary: 'Accept or decline an invitation',
    access: 'person',
    body: z.object({ response: replySchema }),
  },
});

export const resourceRoutes = defineRoutes('planner', {
  list: {
    method: 'GET',
    path: '/resources',
    summary: 'Resources by name, with when they are busy in the period (by default the next 24 hours)',
    access: 'person-or-admin',
    query: periodQuerySchema.extend({ q: searchTextSchema.optional() }),
    response: pageSchema(availabilitySchema),
  },
  create: {
    method: 'POST',
    path: '/admin/resources',
    summary: 'Define a resource',
    access: 'admin',
    body: resourceDraftSchema,
    response: resourceSchema,
  },
  update: {
    method: 'PUT',
    path: '/admin/resources/:id',
    summary: 'Change a resource',
    access: 'admin',
    body: resourceDraftSchema,
    response: resourceSchema,
  },
  remove: {
    method: 'DELETE',
    path: '/admin/resources/:id',
    summary: 'Remove a resource; bookings that have not ended lose it, and their organisers are told',
    access: 'admin',
  },
});
