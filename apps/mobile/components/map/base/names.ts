import { LABEL_KINDS, LINE_KINDS } from '@dpr/domain/wire/base-map';
import { Bounds, LineUtil, Point } from 'leaflet';
import { type Scene, shapesIn } from './scene';
import { LABEL_STYLES, LINE_STYLES, STREET_TEXT, type TextStyle } from './style';

/** A name at its place, in pixels at one zoom. */
export interface Name {
  lines: string[];
  style: TextStyle;
  at: Point;
  angle: number;
  width: number;
}

export type Measure = (text: string, style: TextStyle) => number;

export const LINE_HEIGHT = 13;
const CELL = 8;
const PLACE_PADDING = 10;
const STREET_PADDING = 4;
const REPEAT_DISTANCE = 300;
const TRY_EVERY = 36;
/** A stretch that bends less than this many pixels can carry a straight name. */
const STRAIGHT_ENOUGH = 3;
const WRAP_LENGTH = 20;
/** No place's name reaches further than this from its middle. */
const PLACE_REACH = 160;

/** Breaks a long name at the space nearest its middle. */
function wrap(text: string): string[] {
  const spaces = [...text.matchAll(/ /g)].map(({ index }) => index);
  const fromMiddle = (index: number): number => Math.abs(index - text.length / 2);
  const [cut] = spaces.sort((one, other) => fromMiddle(one) - fromMiddle(other));
  return text.length <= WRAP_LENGTH || !cut ? [text] : [text.slice(0, cut), text.slice(cut + 1)];
}

/** Takes names as long as they overlap none that came before. */
class Board {
  readonly names: Name[] = [];
  private readonly taken = new Set<number>();

  add(name: Name, padding: number): boolean {
    const [cos, sin] = [Math.cos(name.angle), Math.sin(name.angle)];
    const halfWidth = name.width / 2 + padding;
    const halfHeight = (name.lines.length * LINE_HEIGHT + padding) / 2;
    const cells: number[] = [];
    for (let along = -halfWidth; along <= halfWidth; along += CELL - 2) {
      for (let across = -halfHeight; across <= halfHeight; across += CELL - 3) {
        const column = Math.floor((name.at.x + along * cos - across * sin) / CELL);
        const row = Math.floor((name.at.y + along * sin + across * cos) / CELL);
        const cell = ((row & 0x7fff) << 15) | (column & 0x7fff);
        if (this.taken.has(cell)) return false;
        cells.push(cell);
      }
    }
    for (const cell of cells) this.taken.add(cell);
    this.names.push(name);
    return true;
  }
}

/** The names of towns, districts and places, for the whole city at one zoom. */
export function layOutPlaces(scene: Scene, zoom: number, measure: Measure): Name[] {
  const board = new Board();
  for (const kind of LABEL_KINDS) {
    const style = LABEL_STYLES[kind];
    if (zoom < style.zooms[0] || zoom > style.zooms[1]) continue;
    for (const { name = '', bounds } of scene.labels.filter((label) => label.kind === kind)) {
      const lines = wrap(kind === 'district' ? name.toUpperCase() : name);
      const width = Math.max(...lines.map((line) => measure(line, style)));
      const at = bounds.getCenter().multiplyBy(2 ** zoom);
      if (width < 2 * PLACE_REACH) board.add({ lines, style, at, angle: 0, width }, PLACE_PADDING);
    }
  }
  return board.names;
}

/** Spots on a line's straight stretches where a name of this width fits. */
function* spotsAlong(line: Point[], width: number): Generator<Pick<Name, 'at' | 'angle'>> {
  const corners = LineUtil.simplify(line, STRAIGHT_ENOUGH);
  for (const [index, to] of corners.entries()) {
    const from = corners[index - 1];
    if (!from) continue;
    const step = to.subtract(from);
    const length = from.distanceTo(to);
    const spare = length - width;
    const angle = Math.atan(step.y / step.x);
    for (let along = (spare % TRY_EVERY) / 2; along >= 0 && along <= spare; along += TRY_EVERY) {
      yield { at: from.add(step.multiplyBy((along + width / 2) / length)), angle };
    }
  }
}

/**
 * Every name in one block of the map. Street names stay inside their block, so that blocks can
 * be laid out as they come into view and still agree along their edges.
 */
export function layOutBlock(
  scene: Scene,
  block: Bounds,
  zoom: number,
  places: Name[],
  measure: Measure,
): Name[] {
  const board = new Board();
  const reach = new Point(PLACE_REACH, PLACE_REACH);
  const around = new Bounds(block.getTopLeft().subtract(reach), block.getBottomRight().add(reach));
  for (const place of places) if (around.contains(place.at)) board.add(place, PLACE_PADDING);

  const streets = shapesIn(scene.lines, block, zoom)
    .filter(({ kind }) => zoom >= (LINE_STYLES[kind].namedFromZoom ?? Infinity))
    .sort((one, other) => LINE_KINDS.indexOf(other.kind) - LINE_KINDS.indexOf(one.kind));
  const written = new Map<string, Point[]>();
  for (const { name, parts } of streets) {
    if (!name) continue;
    const width = measure(name, STREET_TEXT);
    const line = parts.flat().map((point) => point.multiplyBy(2 ** zoom));
    for (const { at, angle } of spotsAlong(line, width)) {
      const half = new Point(Math.cos(angle), Math.abs(Math.sin(angle)))
        .multiplyBy(width / 2)
        .add([LINE_HEIGHT / 2, LINE_HEIGHT / 2]);
      if (!block.contains(new Bounds(at.subtract(half), at.add(half)))) continue;
      const earlier = written.get(name) ?? [];
      if (earlier.some((other) => other.distanceTo(at) < REPEAT_DISTANCE + width / 2)) continue;
      if (board.add({ lines: [name], style: STREET_TEXT, at, angle, width }, STREET_PADDING)) {
        written.set(name, [...earlier, at]);
      }
    }
  }
  return board.names;
}
