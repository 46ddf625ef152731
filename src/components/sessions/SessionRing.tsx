import type { ReactNode } from 'react';

import type { Session } from '@/core/history/sessionSchema';
import { useTheme } from '@/theme/theme';

import { ColorRing } from '../timers/ColorRing';

interface SessionRingProps {
  session: Session;
  size: number;
  strokeWidth: number;
  children?: ReactNode;
}

/** The session's colors, followed by a neutral arc for the time that a stopped run left. */
export const SessionRing = ({ session, ...ringProps }: SessionRingProps): ReactNode => {
  const { colors } = useTheme();
  const segments = [
    ...session.segments.map(([color, durationSec]) => ({ color, durationSec })),
    { color: colors.control, durationSec: session.remainingSec },
  ];
  return <ColorRing segments={segments} {...ringProps} />;
};
