import type { ReactNode } from 'react';

import { Typography } from './Typography';
import { useAnnouncement } from './useAnnouncement';

export const FieldError = ({ message }: { message: string | undefined }): ReactNode => {
  useAnnouncement(message);
  if (message === undefined) return null;
  return (
    <Typography variant="caption" tone="errorText" role="alert">
      {message}
    </Typography>
  );
};
