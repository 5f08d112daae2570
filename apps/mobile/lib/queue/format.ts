import { z } from 'zod';

// What a phone has stored must open in every later release, so these schemas are spelled out and
// do not follow the wire's. To change them, add a version and keep reading this one.
export const QUEUE_VERSION = 1;

const entrySchema = z.object({
  seq: z.int(),
  at: z.number(),
  type: z.enum(['play', 'pause', 'fix', 'end']),
  lat: z.number().nullish(),
  lng: z.number().nullish(),
  accuracy_m: z.number().nullish(),
});

const actionSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('arrived') }),
  z.object({ type: z.literal('meter'), clock_offset: z.number(), entries: z.array(entrySchema) }),
  z.object({ type: z.literal('cash'), amount: z.string() }),
  z.object({ type: z.literal('unpaid') }),
  z.object({ type: z.literal('refunded') }),
  z.object({ type: z.literal('dismiss') }),
  z.object({ type: z.literal('rating'), stars: z.int(), reason: z.string().nullish() }),
]);

export const commandSchema = z.object({
  version: z.literal(QUEUE_VERSION),
  /** Its place in the queue, and the end of its storage key. */
  order: z.int(),
  ride: z.object({ id: z.string(), reference: z.string(), currency: z.string() }),
  action: actionSchema,
  /** Set once the server has refused it for good. */
  refusal: z.object({ code: z.string(), message: z.string() }).nullable(),
});

export type Action = z.infer<typeof actionSchema>;
export type MeterAction = Extract<Action, { type: 'meter' }>;
export type Command = z.infer<typeof commandSchema>;

/** The commands of one ride that are still to be sent, in order. */
export const waitingFor = (commands: readonly Command[], rideId: string): Command[] =>
  commands.filter((command) => command.ride.id === rideId && !command.refusal);

export const isWaiting = (
  commands: readonly Command[],
  rideId: string,
  ...types: Action['type'][]
): boolean => waitingFor(commands, rideId).some(({ action }) => types.includes(action.type));
