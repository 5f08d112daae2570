import { createReadStream } from 'node:fs';
import { open } from 'node:fs/promises';
import type { LatLng } from '@dpr/domain/geo';
import { OSMTransform } from 'osm-pbf-parser-node';
import type { Feature, Tags } from './feature.js';
import { CityFileError } from './file-error.js';
import { joinLines, pointKey } from './geometry.js';
import { isCoastline, isUseful, lineKindOf } from './tags.js';

interface OsmNode {
  type: 'node';
  id: number;
  lat: number;
  lon: number;
  tags?: Tags;
}

interface OsmWay {
  type: 'way';
  id: number;
  refs: number[];
  tags?: Tags;
}

interface OsmRelation {
  type: 'relation';
  members: { type: string; ref: number }[];
  tags?: Tags;
}

type OsmItem = OsmNode | OsmWay | OsmRelation;

/** After the first block's length, and its type field's tag and length. */
const SIGNATURE_OFFSET = 6;

async function checkSignature(file: string): Promise<void> {
  const handle = await open(file);
  const { buffer } = await handle.read(Buffer.alloc(32)).finally(() => handle.close());
  if (buffer.indexOf('OSMHeader') !== SIGNATURE_OFFSET) {
    throw new CityFileError(
      `${file} is not an .osm.pbf file. Unpack an archive first, and convert OSM XML with ` +
        '`osmium cat city.osm -o city.osm.pbf`.',
    );
  }
}

/** The parser throws from inside its stream callbacks, where no caller could catch it. */
class GuardedParser extends OSMTransform {
  override _transform(chunk: Buffer, encoding: BufferEncoding, done: (e?: Error) => void): void {
    try {
      super._transform(chunk, encoding, done as () => void);
    } catch (error) {
      const cause = (error as Error).message;
      done(new CityFileError(`The file is damaged (${cause}). Download it again.`));
    }
  }

  override _flush(done: (error?: Error) => void): void {
    try {
      super._flush(done as () => void);
    } catch {
      done(new CityFileError('The file is cut off before its end. Download it again.'));
    }
  }
}

type OnShare = (share: number) => void;

async function* readItems(file: string, size: number, onShare: OnShare): AsyncGenerator<OsmItem[]> {
  const source = createReadStream(file);
  const parser = new GuardedParser();
  source.on('error', (error) => parser.destroy(error));
  try {
    for await (const batch of source.pipe(parser)) {
      yield batch as OsmItem[];
      onShare(source.bytesRead / size);
    }
  } finally {
    source.destroy();
  }
}

const isClosed = (line: LatLng[]): boolean =>
  line.length > 3 && pointKey(line[0] as LatLng) === pointKey(line.at(-1) as LatLng);

/** An extract may lack some of a way's nodes: the way is broken there, not bridged. */
function splitAtGaps(refs: number[], nodes: Map<number, LatLng | null>): LatLng[][] {
  const parts: LatLng[][] = [[]];
  for (const ref of refs) {
    const point = nodes.get(ref);
    if (point) parts.at(-1)?.push(point);
    else parts.push([]);
  }
  return parts.filter((part) => part.length > 1);
}

function wayFeature(tags: Tags, refs: number[], parts: LatLng[][]): Feature {
  const isArea = refs[0] === refs.at(-1) && !lineKindOf(tags) && !isCoastline(tags);
  return isArea ? { tags, shape: 'area', parts: [parts.flat()] } : { tags, shape: 'line', parts };
}

/** Reads the file three times, so that only the nodes that are needed stay in memory. */
export async function readOsm(
  file: string,
  size: number,
  onProgress: (line: string) => void,
): Promise<Feature[]> {
  await checkSignature(file);
  const pass = async (subject: string, visit: (item: OsmItem) => void): Promise<void> => {
    let told = 0;
    const onShare: OnShare = (share) => {
      const percent = Math.floor(share * 4) * 25;
      if (percent > told) onProgress(`Reading ${subject}: ${(told = percent)}%`);
    };
    for await (const batch of readItems(file, size, onShare)) batch.forEach(visit);
  };

  const relations: { tags: Tags; wayIds: number[] }[] = [];
  await pass('outlines', (item) => {
    if (item.type !== 'relation' || item.tags?.type !== 'multipolygon') return;
    const wayIds = item.members.filter(({ type }) => type === 'way').map(({ ref }) => ref);
    if (isUseful(item.tags)) relations.push({ tags: item.tags, wayIds });
  });

  const memberIds = new Set(relations.flatMap(({ wayIds }) => wayIds));
  const ways = new Map<number, OsmWay>();
  const nodes = new Map<number, LatLng | null>();
  await pass('streets', (item) => {
    if (item.type !== 'way') return;
    if (!memberIds.has(item.id) && !(item.tags && isUseful(item.tags))) return;
    ways.set(item.id, item);
    for (const ref of item.refs) nodes.set(ref, null);
  });

  const features: Feature[] = [];
  await pass('points', (item) => {
    if (item.type !== 'node') return;
    const { id, tags } = item;
    const point = { lat: item.lat, lng: item.lon };
    if (nodes.has(id)) nodes.set(id, point);
    if (tags && isUseful(tags)) features.push({ tags, shape: 'point', parts: [[point]] });
  });

  for (const { tags, refs } of ways.values()) {
    const parts = splitAtGaps(refs, nodes);
    if (tags && isUseful(tags) && parts.length > 0) features.push(wayFeature(tags, refs, parts));
  }
  for (const { tags, wayIds } of relations) {
    const pieces = wayIds.flatMap((id) => splitAtGaps(ways.get(id)?.refs ?? [], nodes));
    const rings = joinLines(pieces).filter(isClosed);
    // An outline that the extract cuts cannot be filled, but its name can still be found.
    if (rings.length > 0) features.push({ tags, shape: 'area', parts: rings });
    else if (pieces.length > 0) features.push({ tags, shape: 'line', parts: pieces });
  }
  return features;
}
