export const STEP_COLORS = {
  red: '#D92D3A',
  orange: '#FF8A3D',
  yellow: '#FFC83D',
  lime: '#B5E048',
  green: '#12854F',
  teal: '#2CC7B5',
  sky: '#62BEFF',
  blue: '#2563EB',
  violet: '#7C4DEB',
  pink: '#F58AC2',
  brown: '#96623F',
  slate: '#64708A',
} as const;

export type StepColorName = keyof typeof STEP_COLORS;

export const STEP_COLOR_NAMES = Object.keys(STEP_COLORS) as StepColorName[];

/** Returns `undefined` for a color outside the palette, which imports and drafts may contain. */
export const findStepColorName = (color: string | null): StepColorName | undefined =>
  STEP_COLOR_NAMES.find((name) => STEP_COLORS[name] === color);
