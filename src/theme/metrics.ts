export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const RADII = { card: 18, dialog: 24, sheet: 28, capsule: 999 } as const;

export const SIZES = { touchTarget: 44, control: 52, header: 48 } as const;

export const OPACITIES = { pressed: 0.85, disabled: 0.4, track: 0.22 } as const;

export const DURATIONS_MS = { stepColor: 250, colorCue: 600, overlay: 180 } as const;
