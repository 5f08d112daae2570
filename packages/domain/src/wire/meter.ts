import { z } from 'zod';
import { MAX_METER_BATCH, MAX_METER_ENTRIES } from '../limits.js';
import { latSchema, lngSchema } from './common.js';

export const METER_ENTRY_TYPES = ['play', 'pause', 'fix', 'end'] as const;

const YEAR_2200_MS = 7_258_118_400_000;
// iOS stamps fixes with fractions of a millisecond.
const epochMsSchema = z.number().min(0).max(YEAR_2200_MS).overwrite(Math.round);

export const meterEntrySchema = z
  .object({
    seq: z.int().min(1).max(MAX_METER_ENTRIES),
    at: epochMsSchema,
    type: z.enum(METER_ENTRY_TYPES),
    lat: latSchema.nullish(),
    lng: lngSchema.nullish(),
    accuracy_m: z.number().min(0).nullish(),
  })
  .refine(
    ({ type, lat, lng }) => (lat == null) === (lng == null) && (type !== 'fix' || lat != null),
    'A position needs both lat and lng.',
  );

export const meterBatchSchema = z.object({
  sent_at: epochMsSchema,
  // zod checks every element before the length, so an oversized batch is cut short first.
  entries: z.preprocess(
    (entries) => (Array.isArray(entries) ? entries.slice(0, MAX_METER_BATCH + 1) : entries),
    z
      .array(meterEntrySchema)
      .max(MAX_METER_BATCH, `Send at most ${MAX_METER_BATCH} entries at a time.`),
  ),
});

export type MeterEntry = z.infer<typeof meterEntrySchema>;
export type MeterBatch = z.infer<typeof meterBatchSchema>;
