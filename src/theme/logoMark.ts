import { createArcPath } from './arcPath';

export interface LogoArc {
  color: string;
  /** SVG path data, to be stroked at `LOGO_STROKE_WIDTH` with round caps. */
  path: string;
}

export const LOGO_VIEW_BOX_SIZE = 100;
export const LOGO_STROKE_WIDTH = 20;

/** Degrees trimmed from each end of a sector, for the round cap and half of the gap. */
const ARC_INSET_ANGLE = 19.4;

/** The sectors divide the ring in the proportion 5:3:2. */
const LOGO_SECTORS = [
  { color: '#FF8A3D', startAngle: 0, endAngle: 180 },
  { color: '#D92D3A', startAngle: 180, endAngle: 288 },
  { color: '#FFC38F', startAngle: 288, endAngle: 360 },
];

export const LOGO_ARCS: LogoArc[] = LOGO_SECTORS.map(({ color, startAngle, endAngle }) => ({
  color,
  path: createArcPath({
    center: LOGO_VIEW_BOX_SIZE / 2,
    radius: (LOGO_VIEW_BOX_SIZE - LOGO_STROKE_WIDTH) / 2,
    startAngle: startAngle + ARC_INSET_ANGLE,
    endAngle: endAngle - ARC_INSET_ANGLE,
  }),
}));
