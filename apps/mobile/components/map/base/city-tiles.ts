import { Bounds, type Coords, GridLayer, type Point } from 'leaflet';
import { layOutBlock, layOutPlaces, type Measure, type Name } from './names';
import { paintTile } from './paint';
import { remembered } from './remembered';
import type { Scene } from './scene';
import { fontOf } from './style';

const TILE_SIZE = 256;
const TILES_PER_BLOCK = 8;
const MAX_PIXEL_RATIO = 2;

const squareAt = (cell: Point, size: number): Bounds =>
  new Bounds(cell.multiplyBy(size), cell.add([1, 1]).multiplyBy(size));

/** Leaflet takes a credit as HTML. */
function escapeHtml(text: string): string {
  return new Option(text).innerHTML;
}

/** Draws the city into tiles, so that a pan paints only what comes into view. */
export class CityTiles extends GridLayer {
  private readonly placeNames = new Map<number, Name[]>();
  private readonly blockNames = new Map<string, Name[]>();

  constructor(private readonly scene: Scene) {
    super({
      tileSize: TILE_SIZE,
      updateWhenZooming: false,
      updateWhenIdle: false,
      attribution: `<a href="https://www.openstreetmap.org/copyright" target="_blank" rel="noreferrer">${escapeHtml(scene.attribution)}</a>`,
    });
  }

  protected override createTile(cell: Coords): HTMLElement {
    const canvas = document.createElement('canvas');
    const ratio = Math.min(MAX_PIXEL_RATIO, Math.ceil(window.devicePixelRatio));
    canvas.width = canvas.height = TILE_SIZE * ratio;
    const context = canvas.getContext('2d');
    if (!context) return canvas;

    context.scale(ratio, ratio);
    const measure: Measure = (text, style) => {
      context.font = fontOf(style);
      return context.measureText(text).width;
    };
    paintTile(context, this.scene, squareAt(cell, TILE_SIZE), cell.z, this.namesAt(cell, measure));
    return canvas;
  }

  private namesAt(cell: Coords, measure: Measure): Name[] {
    const { scene } = this;
    const zoom = cell.z;
    const block = cell.divideBy(TILES_PER_BLOCK).floor();
    return remembered(this.blockNames, `${zoom}/${block.x}/${block.y}`, () => {
      const places = remembered(this.placeNames, zoom, () => layOutPlaces(scene, zoom, measure));
      return layOutBlock(
        scene,
        squareAt(block, TILE_SIZE * TILES_PER_BLOCK),
        zoom,
        places,
        measure,
      );
    });
  }
}
