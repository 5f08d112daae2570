import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, it } from 'vitest';
import { replayTrace } from '../src/meter/replay-trace.js';

const folder = await mkdtemp(join(tmpdir(), 'dpr-trace-'));
afterAll(() => rm(folder, { recursive: true }));

async function replay(text: string) {
  const file = join(folder, 'trace.csv');
  await writeFile(file, text);
  return replayTrace(file);
}

// Three thousandths of a degree north, which is 334 m, with a jump on the third row.
const TRACE = `t_s,lat,lng,accuracy_m
10,-34.906,-56.19,5
15,-34.905,-56.19,
17.5,-34.95,-56.19,5
20,-34.904,-56.19,4.5
25.4,-34.903,-56.19,5
`;

it.each([
  ['a clean file', TRACE],
  ['a BOM and Windows line ends', `\uFEFF${TRACE.replaceAll('\n', '\r\n')}`],
  ['mixed line ends', TRACE.replace('\n', '\r\n')],
  ['semicolons and decimal commas', TRACE.replaceAll(',', ';').replaceAll('.', ',')],
  ['tabs', TRACE.replaceAll(',', '\t')],
  ['capitals, spaces and empty rows', `${TRACE.toUpperCase().replaceAll(',', ' , ')}\n,,,\n`],
  ['columns in another order', TRACE.replace(/^([^,]+),(.+)$/gm, '$2,$1')],
])('meters %s', async (_, text) => {
  expect(await replay(text)).toEqual({ distance_m: 334, seconds: 15 });
});

it.each([
  ['an empty file', '', /holds no fixes/],
  ['a header alone', 't_s,lat,lng,accuracy_m\n', /holds no fixes/],
  ['a missing column', TRACE.replace('lng', 'lon'), /Line 1: .*"lng" column/],
  ['a doubled column', TRACE.replace('lng', 'lat'), /Line 1: .*"lat" column/],
  ['an empty latitude', TRACE.replace('-34.905', ''), /Line 3: lat is ""/],
  ['text for a number', TRACE.replace('4.5', 'n/a'), /Line 5: accuracy_m is "n\/a"/],
  ['an ambiguous comma', TRACE.replace('4.5', '"1,154"'), /Line 5: accuracy_m is "1,154"/],
  ['a latitude out of range', TRACE.replace('-34.95', '-134.95'), /Line 4: .*-90 and 90/],
  ['a negative accuracy', TRACE.replace('4.5', '-1'), /Line 5: .*negative/],
  ['rows out of order', TRACE.replace('20,', '12,'), /Line 5: .*back in time/],
  ['a row cut short', `${TRACE}30,-34.9`, /length is 4, got 2 on line 7/],
])('names the cause of %s', async (_, text, message) => {
  await expect(replay(text)).rejects.toThrow(message);
});
