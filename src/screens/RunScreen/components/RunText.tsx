import type { ComponentProps, ReactNode } from 'react';

import { Typography } from '@/components/ui/Typography';

import { useRunDisplay } from '../RunDisplayContext';

/** Run does not scroll, so its text follows the system text size only as far as there is room. */
const MAX_FONT_SCALE = 1.3;

/** One line of text on the step color. */
export const RunText = (props: ComponentProps<typeof Typography>): ReactNode => {
  const { foreground, isCompact } = useRunDisplay();
  return (
    <Typography
      color={foreground.text}
      numberOfLines={1}
      maxFontSizeMultiplier={props.displaySize || isCompact ? 1 : MAX_FONT_SCALE}
      {...props}
    />
  );
};
