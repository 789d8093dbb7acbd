/** Design tokens. They are in core because the server builds the map style from them too. */

export const colors = {
  background: '#000000',
  text: '#FFFFFF',
  accent: '#FFB000',
  /** Icons on an accent fill. Text is never drawn on a fill. */
  onAccent: '#000000',
  outline: '#6B6B6B',
  divider: '#2B2B2B',
  pressed: '#2B2B2B',
  scrim: 'rgba(0, 0, 0, 0.6)',
  routeWalked: '#7A5500',
  chartFill: '#2E2000',
  position: '#3D9BFF',
} as const;

export const mapColors = {
  ground: '#000000',
  missingTile: '#1F1F1F',
  contour: '#655A49',
  indexContour: '#9A8A6E',
  trail: '#FFFFFF',
  viaFerrata: '#FF5A4F',
  road: '#8C8C8C',
  stream: '#2270C0',
  lake: '#06284A',
  shore: '#3D9BFF',
  /** Fine dots tint a forest dark green and, unlike a fill, leave most OLED pixels off. */
  forestStipple: '#1B7038',
  glacier: '#8FD3E8',
  cliff: '#B8B0A2',
  building: '#5E5E5E',
} as const;

export const fontSizes = {
  body: 20,
  rowTitle: 22,
  sheetTitle: 24,
  figure: 28,
  screenTitle: 36,
  arrivalTime: 64,
} as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { field: 16, sheet: 28, full: 999 } as const;

export const sizes = { touchTarget: 56, outlineWidth: 2, icon: 28, routeLineWidth: 6 } as const;
