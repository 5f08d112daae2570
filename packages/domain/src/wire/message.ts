import { z } from 'zod';
import { idSchema, timeSchema } from './common.js';

export const MESSAGE_TYPES = [
  'ride.accepted',
  'driver.arrived',
  'payment.confirmed',
  'payment.reversed',
  'payment.refund_due',
  'ride.cancelled',
] as const;

export const messageSchema = z.object({
  id: idSchema,
  type: z.enum(MESSAGE_TYPES),
  ride_id: idSchema,
  title: z.string(),
  body: z.string(),
  created_at: timeSchema,
});

export type MessageType = (typeof MESSAGE_TYPES)[number];
export type Message = z.infer<typeof messageSchema>;
