import { AREA_KINDS, LINE_KINDS } from '@dpr/domain/wire/base-map';
import type { Bounds } from 'leaflet';
import { LINE_HEIGHT, type Name } from './names';
import { type Scene, type Shape, shapesIn } from './scene';
import { AREA_COLORS, CASING_FROM_ZOOM, fontOf, GROUND, HALO, LINE_STYLES, widthAt } from './style';

/** Wider than half of the widest line. */
const LINE_MARGIN = 50;
const CASING_WIDTH = 1.6;
const HALO_WIDTH = 3;

/** Draws one tile, whose `area` is in pixels at `zoom`. */
export function paintTile(
  context: CanvasRenderingContext2D,
  scene: Scene,
  area: Bounds,
  zoom: number,
  names: Name[],
): void {
  const scale = 2 ** zoom;
  const origin = area.getTopLeft();
  const trace = (shapes: Shape<unknown>[]): Path2D => {
    const path = new Path2D();
    for (const part of shapes.flatMap(({ parts }) => parts)) {
      part.forEach(({ x, y }, index) =>
        path[index === 0 ? 'moveTo' : 'lineTo'](x * scale - origin.x, y * scale - origin.y),
      );
    }
    return path;
  };
  const stroke = (path: Path2D, color: string, width: number): void => {
    context.strokeStyle = color;
    context.lineWidth = width;
    context.stroke(path);
  };

  context.fillStyle = GROUND;
  context.fillRect(0, 0, area.getSize().x, area.getSize().y);
  const areas = shapesIn(scene.areas, area, zoom);
  for (const kind of AREA_KINDS) {
    context.fillStyle = AREA_COLORS[kind];
    for (const shape of areas) if (shape.kind === kind) context.fill(trace([shape]), 'evenodd');
  }

  context.lineCap = context.lineJoin = 'round';
  const lines = shapesIn(scene.lines, area, zoom, LINE_MARGIN);
  const layers = LINE_KINDS.filter((kind) => zoom >= LINE_STYLES[kind].fromZoom).map((kind) => ({
    ...LINE_STYLES[kind],
    width: widthAt(LINE_STYLES[kind], zoom),
    path: trace(lines.filter((line) => line.kind === kind)),
  }));
  const isCased = zoom >= CASING_FROM_ZOOM;
  for (const { path, casing, width } of layers) {
    if (casing && isCased) stroke(path, casing, width + CASING_WIDTH);
  }
  for (const { path, color, width } of layers) stroke(path, color, width);

  context.textAlign = 'center';
  context.textBaseline = 'middle';
  context.strokeStyle = HALO;
  context.lineWidth = HALO_WIDTH;
  const middle = area.getCenter();
  for (const { lines: texts, style, at, angle, width } of names) {
    if (at.distanceTo(middle) > middle.distanceTo(origin) + width / 2 + LINE_HEIGHT) continue;
    context.save();
    context.translate(at.x - origin.x, at.y - origin.y);
    context.rotate(angle);
    context.font = fontOf(style);
    context.fillStyle = style.color;
    texts.forEach((text, row) => {
      const y = (row - (texts.length - 1) / 2) * LINE_HEIGHT;
      context.strokeText(text, 0, y);
      context.fillText(text, 0, y);
    });
    context.restore();
  }
}
