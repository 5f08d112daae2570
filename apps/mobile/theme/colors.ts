/** Tailwind's palette, and the values for props that take no class: icons, spinners, map lines. */
export const colors = {
  primary: '#101969',
  accent: '#0366FB',
  halo: 'rgba(3, 102, 251, 0.18)',
  ink: '#111111',
  // The lightest grey that keeps a contrast of 4.5 on `surface`.
  muted: '#69717E',
  idle: '#C7CDD8',
  white: '#FFFFFF',
  surface: '#F5F7FC',
  line: '#E5EBF2',
  ground: '#EBF0F7',
  success: '#33BF73',
  'success-soft': '#DBF5E3',
  danger: '#ED4557',
  'danger-soft': '#FFEBED',
  error: '#DC2626',
  star: '#F28C0D',
  'star-soft': '#FEF1DF',
  'accent-soft': '#E0F0FF',
  scrim: 'rgba(0, 0, 0, 0.45)',
  transparent: 'transparent',
} as const;

export type Color = keyof typeof colors;
