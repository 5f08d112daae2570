import {
  type AreaKind,
  type BaseMap,
  decodePath,
  type LabelKind,
  type LineKind,
} from '@dpr/domain/wire/base-map';
import { Bounds, CRS, type Point } from 'leaflet';
import { remembered } from './remembered';

export interface Shape<Kind> {
  kind: Kind;
  name?: string;
  parts: Point[][];
  bounds: Bounds;
}

/** The base map in pixels at zoom 0: multiply by 2 to the zoom for any other. */
export interface Scene {
  attribution: string;
  areas: Shape<AreaKind>[];
  lines: Shape<LineKind>[];
  labels: Shape<LabelKind>[];
}

function toShape<Kind>(kind: Kind, paths: string[], name?: string): Shape<Kind> {
  const parts = paths.map((path) =>
    decodePath(path).map((point) => CRS.EPSG3857.latLngToPoint(point, 0)),
  );
  return { kind, name, parts, bounds: new Bounds(parts.flat()) };
}

const toScene = ({ attribution, areas, lines, labels }: BaseMap): Scene => ({
  attribution,
  areas: areas.map(({ kind, rings }) => toShape(kind, rings)),
  lines: lines.map(({ kind, name, path }) => toShape(kind, [path], name)),
  labels: labels.map(({ kind, name, at }) => toShape(kind, [at], name)),
});

const scenes = new WeakMap<BaseMap, Scene>();

/** Each screen mounts its own map, and all of them share one scene. */
export const sceneOf = (baseMap: BaseMap): Scene =>
  remembered(scenes, baseMap, () => toScene(baseMap));

/** The shapes that come within `margin` of an area, both given in pixels at `zoom`. */
export function shapesIn<Kind>(
  shapes: Shape<Kind>[],
  area: Bounds,
  zoom: number,
  margin = 0,
): Shape<Kind>[] {
  const from = area
    .getTopLeft()
    .subtract([margin, margin])
    .divideBy(2 ** zoom);
  const to = area
    .getBottomRight()
    .add([margin, margin])
    .divideBy(2 ** zoom);
  const wanted = new Bounds(from, to);
  return shapes.filter(({ bounds }) => wanted.intersects(bounds));
}
