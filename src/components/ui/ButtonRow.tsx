import { Children, type ReactNode } from 'react';

import { Column, Row } from '../layout/Stack';
import { useIsTextLarge } from '../layout/useScaledWidth';

/** Gives its buttons equal widths, or stacks them when text is large. */
export const ButtonRow = ({ children }: { children: ReactNode }): ReactNode => {
  if (useIsTextLarge()) return <Column gap="sm">{children}</Column>;
  return (
    <Row gap="md">
      {Children.map(children, (button) => button && <Column isFlexible>{button}</Column>)}
    </Row>
  );
};
