import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import { LOGO_ARCS, LOGO_STROKE_WIDTH, LOGO_VIEW_BOX_SIZE } from '@/theme/logoMark';

interface Icon {
  sizePx: number;
  /** The logo's diameter as a fraction of `sizePx`. */
  logoScale: number;
  /** Transparent if omitted. */
  backgroundColor?: string;
  /** Replaces the colors of `LOGO_ARCS`, in order. */
  arcColors?: string[];
}

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/images');

const LAUNCHER_LOGO_SCALE = 0.615;

/** A launcher shows 72 dp of a 108 dp layer. The 44 dp logo fits the 66 dp safe zone. */
const ADAPTIVE_LOGO_SCALE = (LAUNCHER_LOGO_SCALE * 72) / 108;

const WHITE_ARC_COLORS = LOGO_ARCS.map(() => '#FFFFFF');

// Each `sizePx` is the largest size that prebuild derives from the file.
const ICONS_BY_FILE_NAME: Record<string, Icon> = {
  'icon-light.png': { sizePx: 1024, logoScale: LAUNCHER_LOGO_SCALE, backgroundColor: '#111114' },
  // iOS draws its own background behind the dark variant.
  'icon-dark.png': { sizePx: 1024, logoScale: LAUNCHER_LOGO_SCALE },
  // iOS tints by luminance. Prebuild would fill a transparent background with white.
  'icon-tinted.png': {
    sizePx: 1024,
    logoScale: LAUNCHER_LOGO_SCALE,
    backgroundColor: '#000000',
    arcColors: ['#D9D9D9', '#999999', '#FFFFFF'],
  },
  'adaptive-icon-foreground.png': { sizePx: 432, logoScale: ADAPTIVE_LOGO_SCALE },
  'adaptive-icon-monochrome.png': {
    sizePx: 432,
    logoScale: ADAPTIVE_LOGO_SCALE,
    arcColors: WHITE_ARC_COLORS,
  },
  // A 24 dp status bar icon with 2 dp of padding. Android uses only its alpha channel.
  'notification-icon.png': { sizePx: 96, logoScale: 20 / 24, arcColors: WHITE_ARC_COLORS },
  'splash-icon.png': { sizePx: 480, logoScale: 0.95 },
};

const createIconSvg = ({ sizePx, logoScale, arcColors }: Icon): string => {
  const viewBoxSize = LOGO_VIEW_BOX_SIZE / logoScale;
  const origin = (LOGO_VIEW_BOX_SIZE - viewBoxSize) / 2;
  const pathElements = LOGO_ARCS.map(
    (arc, index) => `<path d="${arc.path}" stroke="${arcColors?.[index] ?? arc.color}" />`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}"
    viewBox="${origin} ${origin} ${viewBoxSize} ${viewBoxSize}"
    fill="none" stroke-width="${LOGO_STROKE_WIDTH}" stroke-linecap="round">
    ${pathElements.join('')}
  </svg>`;
};

const renderIconPng = (icon: Icon): Buffer =>
  new Resvg(createIconSvg(icon), { background: icon.backgroundColor }).render().asPng();

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

for (const [fileName, icon] of Object.entries(ICONS_BY_FILE_NAME)) {
  const png = renderIconPng(icon);
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), png);
  console.log(`${fileName}: ${png.length} bytes`);
}
