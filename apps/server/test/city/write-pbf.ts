import { deflateSync } from 'node:zlib';
import Pbf from 'pbf';

type Tags = Record<string, string>;

export interface Extract {
  nodes: { id: number; lat: number; lng: number; tags?: Tags }[];
  ways: { id: number; refs: number[]; tags?: Tags }[];
  relations: { id: number; wayIds: number[]; tags: Tags }[];
}

function message(write: (pbf: Pbf) => void) {
  const pbf = new Pbf();
  write(pbf);
  return Buffer.from(pbf.finish());
}

function fileBlock(type: string, content: Buffer) {
  const blob = message((pbf) => {
    pbf.writeVarintField(2, content.length);
    pbf.writeBytesField(3, deflateSync(content));
  });
  const header = message((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  const length = Buffer.alloc(4);
  length.writeUInt32BE(header.length);
  return Buffer.concat([length, header, blob]);
}

const steps = (values: number[]) => values.map((value, at) => value - (values[at - 1] ?? 0));

/** An `.osm.pbf` file. The field numbers are those of osmformat.proto. */
export function writePbf({ nodes, ways, relations }: Extract) {
  const strings = [''];
  const stringId = (text: string) => strings.push(text) - 1;
  const writeTags = (pbf: Pbf, tags: Tags = {}) => {
    pbf.writePackedVarint(2, Object.keys(tags).map(stringId));
    pbf.writePackedVarint(3, Object.values(tags).map(stringId));
  };
  const group = <T>(field: number, items: T[], write: (pbf: Pbf, item: T) => void) =>
    message((pbf) => {
      for (const item of items)
        pbf.writeBytesField(
          field,
          message((inner) => write(inner, item)),
        );
    });

  const groups = [
    group(1, nodes, (pbf, { id, lat, lng, tags }) => {
      pbf.writeSVarintField(1, id);
      writeTags(pbf, tags);
      pbf.writeSVarintField(8, Math.round(lat * 1e7));
      pbf.writeSVarintField(9, Math.round(lng * 1e7));
    }),
    group(3, ways, (pbf, { id, refs, tags }) => {
      pbf.writeVarintField(1, id);
      writeTags(pbf, tags);
      pbf.writePackedSVarint(8, steps(refs));
    }),
    group(4, relations, (pbf, { id, wayIds, tags }) => {
      pbf.writeVarintField(1, id);
      writeTags(pbf, tags);
      pbf.writePackedVarint(
        8,
        wayIds.map(() => stringId('outer')),
      );
      pbf.writePackedSVarint(9, steps(wayIds));
      pbf.writePackedVarint(
        10,
        wayIds.map(() => 1),
      );
    }),
  ];
  const data = message((pbf) => {
    pbf.writeBytesField(
      1,
      message((table) => strings.forEach((s) => table.writeStringField(1, s))),
    );
    for (const bytes of groups) pbf.writeBytesField(2, bytes);
  });
  const header = message((pbf) => pbf.writeStringField(4, 'OsmSchema-V0.6'));
  return Buffer.concat([fileBlock('OSMHeader', header), fileBlock('OSMData', data)]);
}
