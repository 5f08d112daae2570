import { readFile } from 'node:fs/promises';
import { applyEntry, NEW_METER, readMeter, type MeterReading } from '@dpr/domain/meter';
import { latSchema, lngSchema } from '@dpr/domain/wire/common';
import type { MeterEntry } from '@dpr/domain/wire/meter';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';

const COLUMNS = ['t_s', 'lat', 'lng', 'accuracy_m'];

const decimalSchema = z
  .string()
  .regex(/^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d{1,2})?$/i, 'Write a plain number, such as 12.5.')
  .transform(Number);

const rowSchema = z.object({
  t_s: decimalSchema,
  lat: decimalSchema.pipe(latSchema),
  lng: decimalSchema.pipe(lngSchema),
  accuracy_m: z.preprocess(
    (text) => text || null,
    decimalSchema.pipe(z.number().min(0, 'An accuracy cannot be negative.')).nullable(),
  ),
});

type TraceFix = Omit<MeterEntry, 'seq' | 'type'>;

/** Meters a `t_s,lat,lng,accuracy_m` file as one open segment, from its first row to its last. */
export async function replayTrace(file: string): Promise<MeterReading> {
  const fixes = parseTrace(await readFile(file, 'utf8'));
  const [first] = fixes;
  const last = fixes.at(-1);
  if (!first || !last) throw new Error(`${file} holds no fixes. Expected ${COLUMNS.join(',')}.`);

  const entries: Omit<MeterEntry, 'seq'>[] = [
    { type: 'play', at: first.at },
    ...fixes.map((fix) => ({ ...fix, type: 'fix' as const })),
    { type: 'end', at: last.at },
  ];
  const { distance_m, seconds } = readMeter(
    entries.reduce(
      (meter, entry) => applyEntry(meter, { ...entry, seq: meter.seq + 1 }),
      NEW_METER,
    ),
  );
  return { distance_m, seconds };
}

function parseTrace(text: string): TraceFix[] {
  const delimiter = /[,;\t]/.exec(text)?.[0] ?? ',';
  let previousAt = -Infinity;
  return parse<TraceFix, Record<string, string>>(text, {
    bom: true,
    trim: true,
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    // Spreadsheets that separate with semicolons write decimal commas.
    cast: (value) => (delimiter === ';' ? value.replace(',', '.') : value),
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    columns: readHeader,
    on_record: (row, { lines }) => {
      const fix = readFix(row, lines);
      if (fix.at < previousAt) {
        throw new Error(`Line ${lines}: t_s "${row.t_s}" goes back in time. Sort the rows by t_s.`);
      }
      previousAt = fix.at;
      return fix;
    },
  });
}

function readHeader(header: string[]): string[] {
  const names = header.map((name) => name.trim().toLowerCase());
  const faulty = COLUMNS.find((column) => names.filter((name) => name === column).length !== 1);
  if (faulty) {
    throw new Error(`Line 1: the header needs one "${faulty}" column, as in ${COLUMNS.join(',')}.`);
  }
  return names;
}

function readFix(row: Record<string, string>, line: number): TraceFix {
  const { data, error } = rowSchema.safeParse(row);
  if (error) {
    const faults = error.issues.map(({ path, message }) => {
      const column = String(path[0]);
      return `${column} is ${JSON.stringify(row[column])}. ${message}`;
    });
    throw new Error(`Line ${line}: ${faults.join(' ')}`);
  }
  const { t_s, ...position } = data;
  return { ...position, at: Math.round(t_s * 1000) };
}
