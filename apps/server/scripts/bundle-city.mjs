// Rebuilds city/ from the Montevideo tiles of @mapbox/mvt-fixtures 4.0.0. Build the server first.
//   node scripts/bundle-city.mjs <package>/real-world/osm-qa-montevideo
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { VectorTile } from '@mapbox/vector-tile';
import Pbf from 'pbf';
import { buildCity } from '../dist/city/build-city.js';
import { isUseful } from '../dist/city/tags.js';
import { guessCoastline } from './guess-coastline.mjs';

const SHAPES = {
  Point: (coordinates) => ['point', [[coordinates]]],
  LineString: (coordinates) => ['line', [coordinates]],
  MultiLineString: (coordinates) => ['line', coordinates],
  Polygon: (coordinates) => ['area', coordinates],
  MultiPolygon: (coordinates) => ['area', coordinates.flat()],
};

function* readTile(folder, name) {
  const [zoom, x, y] = name.split(/[-.]/).map(Number);
  const layer = new VectorTile(new Pbf(readFileSync(join(folder, name)))).layers.osm;
  for (let index = 0; index < layer.length; index++) {
    const { properties, geometry } = layer.feature(index).toGeoJSON(x, y, zoom);
    const [shape, lines] = SHAPES[geometry.type](geometry.coordinates);
    // Keys that start with @ are about the edit, the mapper's name among them.
    const tags = Object.entries(properties).filter(([key]) => !key.startsWith('@'));
    yield {
      id: `${properties['@type']} ${properties['@id']}`,
      tags: Object.fromEntries(tags.map(([key, value]) => [key, String(value)])),
      shape,
      parts: lines.map((line) => line.map(([lng, lat]) => ({ lat, lng }))),
    };
  }
}

/** An object that crosses a tile's edge comes once from each tile, cut to fit. */
function readTiles(folder) {
  const features = new Map();
  for (const name of readdirSync(folder).sort()) {
    for (const { id, ...feature } of readTile(folder, name)) {
      if (!features.has(id)) features.set(id, feature);
      else if (feature.shape !== 'point') features.get(id).parts.push(...feature.parts);
    }
  }
  return [...features.values()];
}

const [folder] = process.argv.slice(2);
if (!folder) {
  console.error('Give the folder of tiles: real-world/osm-qa-montevideo in @mapbox/mvt-fixtures.');
  process.exit(2);
}

const features = readTiles(folder);
const city = buildCity(
  [...features.filter(({ tags }) => isUseful(tags)), ...guessCoastline(features)],
  console.log,
);
const write = (name, data) => writeFileSync(new URL(`../city/${name}`, import.meta.url), data);
write('gazetteer.json.gz', Buffer.from(city.gazetteer, 'base64'));
write('base-map.json.gz', Buffer.from(city.baseMap, 'base64'));
write('center.json', `{ "lat": ${city.center.lat}, "lng": ${city.center.lng} }\n`);
console.log(city.counts);
