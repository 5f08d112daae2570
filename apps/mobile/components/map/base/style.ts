import type { AreaKind, LabelKind, LineKind } from '@dpr/domain/wire/base-map';
import { colors } from '@/theme/colors';

const WATER = '#C3D9F5';
export const GROUND = colors.ground;
export const HALO = '#FFFFFFD9';

export const AREA_COLORS: Record<AreaKind, string> = {
  sea: WATER,
  campus: '#E1E7F2',
  park: '#D3EBDC',
  sand: '#F4EFE0',
  water: WATER,
};

export interface LineStyle {
  color: string;
  casing?: string;
  /** Pixels at zoom 16. */
  width: number;
  fromZoom: number;
  namedFromZoom?: number;
}

export const LINE_STYLES: Record<LineKind, LineStyle> = {
  stream: { color: WATER, width: 3.5, fromZoom: 12 },
  runway: { color: '#CBD3E2', width: 20, fromZoom: 10 },
  rail: { color: '#C7CDD8', width: 1.5, fromZoom: 13 },
  lane: { color: '#FAFBFE', width: 3, fromZoom: 15, namedFromZoom: 17 },
  street: { color: '#FFFFFF', casing: '#DFE5EF', width: 6, fromZoom: 12, namedFromZoom: 16 },
  avenue: { color: '#FFFFFF', casing: '#D0D8E6', width: 9, fromZoom: 11, namedFromZoom: 15 },
  highway: { color: '#D5DDEF', casing: '#BEC9E2', width: 10, fromZoom: 0, namedFromZoom: 14 },
};

export const CASING_FROM_ZOOM = 14;

/** Roads grow more slowly than the ground does, so they stay legible at every zoom. */
export const widthAt = ({ width }: LineStyle, zoom: number): number => width * 1.65 ** (zoom - 16);

export interface TextStyle {
  color: string;
  size: number;
  weight: number;
}

export const STREET_TEXT: TextStyle = { color: '#555E6E', size: 11, weight: 400 };

export const LABEL_STYLES: Record<LabelKind, TextStyle & { zooms: [from: number, to: number] }> = {
  town: { color: '#101969', size: 15, weight: 700, zooms: [0, 12] },
  district: { color: '#5A6488', size: 11, weight: 700, zooms: [12, 15] },
  landmark: { color: '#3F55A8', size: 11, weight: 600, zooms: [15, Infinity] },
  place: { color: '#3F55A8', size: 11, weight: 400, zooms: [17, Infinity] },
};

export const fontOf = ({ size, weight }: TextStyle): string =>
  `${weight} ${size}px system-ui, -apple-system, 'Segoe UI', Roboto, sans-serif`;
