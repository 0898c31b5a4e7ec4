import { z } from 'zod';
import { personSchema } from '@contract/core/people';
import { audienceSchema, idListSchema, idSchema, timeSchema } from '@contract/kit/fields';
import { because } from '@contract/kit/validation';
import { artworkSchema, designIdSchema, occasionSchema } from './designs';
import { cardLimits } from './limits';
import { refuseCard } from './refusals';
import { cardTextSchema } from './text';

export const valueNameSchema = z.string().normalize('NFC').trim().min(1).max(cardLimits.valueLength);

/** All that it takes to draw a card. */
const faceSchema = z.object({
  design: designIdSchema,
  occasion: occasionSchema,
  artwork: artworkSchema.nullable(),
  message: z.string(),
  value: z.string().nullable(),
  fromId: idSchema,
  from: personSchema,
  signatureCount: z.number(),
});
export type Face = z.infer<typeof faceSchema>;

const signatureSchema = z.object({ person: personSchema, note: z.string() });
export type Signature = z.infer<typeof signatureSchema>;

/** `offered` waits for a recipient to agree; `taken-down` is an admin's doing, and final. */
const wallStateSchema = z.enum(['private', 'offered', 'shown', 'taken-down']);
export type WallState = z.infer<typeof wallStateSchema>;

/** One recipient's copy of a letter. */
export const cardSchema = faceSchema.extend({
  id: idSchema,
  letterId: idSchema,
  toId: idSchema,
  to: personSchema,
  sentAt: timeSchema,
  readAt: timeSchema.nullable(),
  /** `null` until the recipient says thanks; empty when they did so without a line. */
  thanks: z.string().nullable(),
  wall: wallStateSchema,
  /** These two are for the recipient: in the sent box they are empty and false. */
  signatures: z.array(signatureSchema),
  isReported: z.boolean(),
});
export type AppreciationCard = z.infer<typeof cardSchema>;

const groupNameSchema = z.object({ id: idSchema, name: z.string() });
export type GroupName = z.infer<typeof groupNameSchema>;

/**
 * A card as its sender wrote it, once for all its recipients. The first recipient's copy has the same id,
 * and gives `toId`, `sentAt` and `readAt`.
 */
export const letterSchema = faceSchema.extend({
  id: idSchema,
  clientId: idSchema,
  status: z.enum(['scheduled', 'delivered', 'undeliverable']),
  deliverAt: timeSchema,
  toId: idSchema,
  sentAt: timeSchema.nullable(),
  readAt: timeSchema.nullable(),
  /** The first few. The `pickedCount` people who were picked by name come before the groups' members. */
  recipients: z.array(personSchema),
  toGroups: z.array(groupNameSchema),
  recipientCount: z.number(),
  pickedCount: z.number(),
  openedCount: z.number(),
  invitedCount: z.number(),
  wall: wallStateSchema,
  canEdit: z.boolean(),
  canCancel: z.boolean(),
  canSign: z.boolean(),
  canOfferToWall: z.boolean(),
});
export type Letter = z.infer<typeof letterSchema>;

export const letterDetailSchema = letterSchema.extend({
  signatures: z.array(signatureSchema),
  /** Recipients who have left, or lost the module, before the card reached them. */
  unreachable: z.array(personSchema),
  /** Invited people who have not signed. Only the organiser gets them. */
  awaited: z.array(personSchema),
  /** What the sender picked, while it can be edited. */
  chosen: z
    .object({ to: z.array(personSchema), signers: z.array(personSchema), signerGroups: z.array(groupNameSchema) })
    .nullable(),
});
export type LetterDetail = z.infer<typeof letterDetailSchema>;

export const wallCardSchema = faceSchema.extend({
  /** The letter's. */
  id: idSchema,
  /** The first few of those who agreed. */
  recipients: z.array(personSchema),
  recipientCount: z.number(),
  shownAt: timeSchema,
  applauseCount: z.number(),
  hasApplauded: z.boolean(),
  canTakeDown: z.boolean(),
});
export type WallCard = z.infer<typeof wallCardSchema>;

export const reportSchema = faceSchema.extend({
  /** The card's. */
  id: idSchema,
  to: personSchema,
  signatures: z.array(signatureSchema),
  reason: z.string(),
  reportedAt: timeSchema,
});
export type CardReport = z.infer<typeof reportSchema>;

export const letterInputSchema = z
  .object({
    toIds: idListSchema(cardLimits.recipients).default([]),
    toGroupIds: audienceSchema.default([]),
    design: designIdSchema,
    message: cardTextSchema.min(1),
    value: valueNameSchema.nullable().default(null),
    /** A time that has passed, as for a card that waited offline, means now. */
    deliverAt: timeSchema.nullable().default(null),
    signerIds: idListSchema(cardLimits.signers).default([]),
    signerGroupIds: audienceSchema.default([]),
    offerToWall: z.boolean().default(false),
  })
  .refine(
    ({ toIds, toGroupIds }) => toIds.length + toGroupIds.length > 0,
    because(refuseCard('card-no-recipient'), ['toIds']),
  );
export type LetterInput = z.output<typeof letterInputSchema>;

/** The `kind` of each notification. Its `recordId` is the letter's id. */
export const cardNotices = {
  received: 'received',
  thanked: 'thanked',
  invited: 'invited',
  recipientLeft: 'recipient-left',
  notDelivered: 'not-delivered',
  reported: 'reported',
} as const;
