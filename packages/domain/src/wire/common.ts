import { z } from 'zod';
import { MAX_LABEL_LENGTH, MAX_REASON_LENGTH } from '../limits.js';

// PostgreSQL can store neither NUL nor half of a surrogate pair.
const ONE_LINE = /^[^\p{Cc}\p{Cs}]*$/u;
const PARAGRAPHS = /^(?:[^\p{Cc}\p{Cs}]|[\t\n\r])*$/u;
const NO_CONTROLS = 'Remove the control characters.';

const boundedText = (max: number): z.ZodString =>
  z
    .string()
    .trim()
    .max(max, { error: `Use at most ${max} characters.`, abort: true });

export const lineOfText = (max: number): z.ZodString =>
  boundedText(max).regex(ONE_LINE, NO_CONTROLS);

export const reasonSchema = boundedText(MAX_REASON_LENGTH).regex(PARAGRAPHS, NO_CONTROLS);

export const idSchema = z.guid('Must be a UUID.').toLowerCase();
export const timeSchema = z.iso.datetime();
export const moneySchema = z
  .string()
  .regex(/^-?\d{1,12}\.\d{2}$/, 'Write money with two places, such as "182.50".');

const LATITUDE_RANGE = 'A latitude lies between -90 and 90.';
const LONGITUDE_RANGE = 'A longitude lies between -180 and 180.';
export const latSchema = z.number().min(-90, LATITUDE_RANGE).max(90, LATITUDE_RANGE);
export const lngSchema = z.number().min(-180, LONGITUDE_RANGE).max(180, LONGITUDE_RANGE);
export const pointSchema = z.object({ lat: latSchema, lng: lngSchema });

export const placeSchema = pointSchema.extend({ label: lineOfText(MAX_LABEL_LENGTH) });
export type Place = z.infer<typeof placeSchema>;
