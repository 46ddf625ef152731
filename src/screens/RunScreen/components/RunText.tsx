import type { ComponentProps, ReactNode } from 'react';

import { Typography } from '@/components/ui/Typography';

import { useRunDisplay } from '../RunDisplayContext';

/** Run does not scroll, so its small text grows less than elsewhere and its large text not at all. */
const MAX_FONT_SCALE = 1.3;

/** One line of text on the step color. */
export const RunText = (props: ComponentProps<typeof Typography>): ReactNode => (
  <Typography
    color={useRunDisplay().foreground.text}
    numberOfLines={1}
    maxFontSizeMultiplier={props.displaySize ? 1 : MAX_FONT_SCALE}
    {...props}
  />
);
