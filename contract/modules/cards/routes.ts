import { z } from 'zod';
import { idSchema, nameSchema, pageQuerySchema, pageSchema } from '@contract/kit/fields';
import { defineRoutes } from '@contract/kit/route';
import { artworkSchema, designIdSchema, designSchema, occasionSchema } from './designs';
import { cardLimits } from './limits';
import {
  cardSchema,
  letterDetailSchema,
  letterInputSchema,
  letterSchema,
  reportSchema,
  valueNameSchema,
  wallCardSchema,
} from './schemas';
import { cardTextSchema } from './text';

const catalogueSchema = pageSchema(designSchema).extend({ values: z.array(z.string()) });
export type Catalogue = z.infer<typeof catalogueSchema>;

export const cardRoutes = defineRoutes('cards', {
  designs: {
    method: 'GET',
    path: '/cards/designs',
    summary: 'The designs that are on, and the company’s values',
    access: 'person',
    response: catalogueSchema,
  },
  send: {
    method: 'POST',
    path: '/cards',
    summary: 'Send or schedule a card; the same `clientId` again returns the first one',
    access: 'person',
    body: letterInputSchema.safeExtend({ clientId: idSchema }),
    response: letterDetailSchema,
  },
  list: {
    method: 'GET',
    path: '/cards',
    summary: 'Delivered cards, newest first, one for each recipient',
    access: 'person',
    query: pageQuerySchema.extend({ box: z.enum(['received', 'sent']).default('received') }),
    response: pageSchema(cardSchema),
  },
  get: {
    method: 'GET',
    path: '/cards/:id',
    summary: 'A received card with its signatures, by its own id or its letter’s',
    access: 'person',
    response: cardSchema,
  },
  open: { method: 'POST', path: '/cards/:id/open', summary: 'Mark a received card as opened', access: 'person' },
  thank: {
    method: 'PUT',
    path: '/cards/:id/thanks',
    summary: 'Thank the sender and all who signed, with or without a line',
    access: 'person',
    body: z.object({ text: cardTextSchema.default('') }),
    response: cardSchema,
  },
  consent: {
    method: 'PUT',
    path: '/cards/:id/wall',
    summary: 'As a recipient, agree to the wall or withdraw',
    access: 'person',
    body: z.object({ agreed: z.boolean() }),
    response: cardSchema,
  },
  report: {
    method: 'POST',
    path: '/cards/:id/report',
    summary: 'Show a received card to the admins',
    access: 'person',
    body: z.object({ reason: cardTextSchema.default('') }),
    response: cardSchema,
  },
  remove: { method: 'DELETE', path: '/cards/:id', summary: 'Remove a received card for oneself', access: 'person' },
});

export const letterRoutes = defineRoutes('cards', {
  list: {
    method: 'GET',
    path: '/cards/letters',
    summary: 'Letters that the person wrote or signed, or with `box=to-sign`, is asked to sign',
    access: 'person',
    query: pageQuerySchema.extend({ box: z.enum(['written', 'to-sign']).default('written') }),
    response: pageSchema(letterSchema),
  },
  get: {
    method: 'GET',
    path: '/cards/letters/:id',
    summary: 'A letter with its signatures, for its sender and those invited to sign',
    access: 'person',
    response: letterDetailSchema,
  },
  copies: {
    method: 'GET',
    path: '/cards/letters/:id/cards',
    summary: 'Who got a letter, who opened it and what they answered, answers first',
    access: 'person',
    query: pageQuerySchema,
    response: pageSchema(cardSchema.pick({ id: true, to: true, readAt: true, thanks: true })),
  },
  update: {
    method: 'PUT',
    path: '/cards/letters/:id',
    summary: 'Rewrite a scheduled letter; without `deliverAt` it goes now',
    access: 'person',
    body: letterInputSchema,
    response: letterDetailSchema,
  },
  cancel: {
    method: 'DELETE',
    path: '/cards/letters/:id',
    summary: 'Cancel a letter that nobody has got',
    access: 'person',
  },
  sign: {
    method: 'PUT',
    path: '/cards/letters/:id/signature',
    summary: 'Sign a group card, or change one’s note',
    access: 'person',
    body: z.object({ note: cardTextSchema.default('') }),
    response: letterDetailSchema,
  },
  unsign: {
    method: 'DELETE',
    path: '/cards/letters/:id/signatures/:userId',
    summary: 'Before delivery, remove one’s own signature, or as the organiser, anyone’s',
    access: 'person',
  },
  offer: {
    method: 'PUT',
    path: '/cards/letters/:id/wall',
    summary: 'As the sender, offer a card for the wall or withdraw',
    access: 'person',
    body: z.object({ offered: z.boolean() }),
    response: letterDetailSchema,
  },
});

export const wallRoutes = defineRoutes('cards', {
  list: {
    method: 'GET',
    path: '/cards/wall',
    summary: 'The company wall, newest first',
    access: 'person-or-admin',
    query: pageQuerySchema,
    response: pageSchema(wallCardSchema),
  },
  applaud: {
    method: 'PUT',
    path: '/cards/wall/:id/applause',
    summary: 'Applaud a card on the wall, or take that back',
    access: 'person',
    body: z.object({ applauded: z.boolean() }),
    response: wallCardSchema,
  },
});

const designParams = z.object({ id: designIdSchema });

const totalSchema = z.object({
  /** `YYYY-MM` in the company’s time zone. */
  month: z.string(),
  occasion: occasionSchema,
  value: z.string().nullable(),
  count: z.number(),
});
export type CardTotal = z.infer<typeof totalSchema>;

export const cardAdminRoutes = defineRoutes('cards', {
  designs: {
    method: 'GET',
    path: '/admin/cards/designs',
    summary: 'Every design, on or off, and the company’s values',
    access: 'admin',
    response: catalogueSchema,
  },
  addDesign: {
    method: 'POST',
    path: '/admin/cards/designs',
    summary: 'Add a design from an uploaded image. It never changes, so sent cards keep their look',
    access: 'admin',
    body: artworkSchema.extend({ name: nameSchema, occasion: occasionSchema }),
    response: designSchema,
  },
  switchDesign: {
    method: 'PUT',
    path: '/admin/cards/designs/:id',
    summary: 'Switch a design on or off for new cards',
    access: 'admin',
    params: designParams,
    body: z.object({ enabled: z.boolean() }),
    response: designSchema,
  },
  removeDesign: {
    method: 'DELETE',
    path: '/admin/cards/designs/:id',
    summary: 'Remove one of the company’s own designs; sent cards keep it',
    access: 'admin',
  },
  setValues: {
    method: 'PUT',
    path: '/admin/cards/values',
    summary: 'Set the company values that a card can be tagged with',
    access: 'admin',
    body: z.object({ values: z.array(valueNameSchema).max(cardLimits.values) }),
    response: catalogueSchema,
  },
  reports: {
    method: 'GET',
    path: '/admin/cards/reports',
    summary: 'Open reports, except those about cards that this admin wrote or signed',
    access: 'admin',
    query: pageQuerySchema,
    response: pageSchema(reportSchema),
  },
  closeReport: {
    method: 'POST',
    path: '/admin/cards/reports/:id/close',
    summary: 'Close a report; `removeCard` also takes the card from its recipient and off the wall',
    access: 'admin',
    body: z.object({ removeCard: z.boolean() }),
  },
  takeDown: {
    method: 'DELETE',
    path: '/admin/cards/wall/:id',
    summary: 'Take a card off the wall for good',
    access: 'admin',
  },
  totals: {
    method: 'GET',
    path: '/admin/cards/totals',
    summary: 'Delivered cards of the last twelve months by occasion and value; a card to many counts once',
    access: 'admin',
    response: z.object({ months: z.array(z.string()), totals: z.array(totalSchema) }),
  },
});
