import { z } from 'zod';
import { idListSchema, idSchema, nameSchema, timeSchema } from '@contract/kit/fields';
import { instantSchema } from '@contract/kit/instant';
import { because } from '@contract/kit/validation';
import { plannerLimits } from './limits';
import { refusePlanner } from './refusals';

export const resourceTypes = ['room', 'vehicle', 'equipment'] as const;

export const resourceDraftSchema = z.object({ name: nameSchema, type: z.enum(resourceTypes) });
export type ResourceDraft = z.infer<typeof resourceDraftSchema>;

export const resourceSchema = resourceDraftSchema.extend({ id: idSchema, companyId: idSchema });
export type Resource = z.infer<typeof resourceSchema>;

export const availabilitySchema = resourceSchema.extend({
  /** When it is taken. `bookingId` is null unless the viewer has a part in that booking. */
  busy: z.array(z.object({ start: timeSchema, end: timeSchema, bookingId: idSchema.nullable() })),
});
export type Availability = z.infer<typeof availabilitySchema>;

export interface Period {
  start: string;
  end: string;
}

export const daysOf = ({ start, end }: Period): number => (Date.parse(end) - Date.parse(start)) / (24 * 60 * 60_000);

export const periodSchema = z
  .object({ start: instantSchema, end: instantSchema })
  .refine((period) => daysOf(period) > 0, because(refusePlanner('end-not-after-start'), ['end']))
  .refine(
    (period) => daysOf(period) <= plannerLimits.days,
    because(refusePlanner('period-too-long', { days: plannerLimits.days }), ['end']),
  );

export const bookingDraftSchema = periodSchema.safeExtend({
  title: nameSchema,
  resourceIds: idListSchema(plannerLimits.resources).default([]),
  inviteeIds: idListSchema(plannerLimits.invitees).default([]),
});
export type BookingDraft = z.infer<typeof bookingDraftSchema>;

export const replySchema = z.enum(['accepted', 'declined']);
export type Reply = z.infer<typeof replySchema>;

const inviteeSchema = z.object({ userId: idSchema, response: z.enum(['pending', ...replySchema.options]) });
export type Invitee = z.infer<typeof inviteeSchema>;

export const bookingSchema = z.object({
  id: idSchema,
  organizerId: idSchema,
  title: z.string(),
  start: timeSchema,
  end: timeSchema,
  resourceIds: z.array(idSchema),
  resources: z.array(resourceSchema),
  invitees: z.array(inviteeSchema),
  /** The viewer's own; null for the organiser. */
  response: inviteeSchema.shape.response.nullable(),
  canChange: z.boolean(),
});
export type Booking = z.infer<typeof bookingSchema>;
