import type { ReactNode } from 'react';

import { defineStyles } from '@/theme/defineStyles';
import { SPACING } from '@/theme/metrics';

import { getCardStyle } from './Card';
import { Icon, type IconName } from './Icon';
import { Typography } from './Typography';
import { useAnnouncement } from './useAnnouncement';
import { Column, Row } from '../layout/Stack';

const TEXT_TONES = {
  neutral: { title: 'text', message: 'mutedText' },
  accent: { title: 'textOnAccent', message: 'textOnAccent' },
  error: { title: 'errorText', message: 'mutedText' },
} as const;

interface NoticeProps {
  variant: keyof typeof TEXT_TONES;
  icon?: IconName;
  title: string;
  message?: string;
  /** An action, shown below the text. */
  children?: ReactNode;
}

export const Notice = ({
  variant,
  icon = 'alert-circle',
  title,
  message,
  children,
}: NoticeProps): ReactNode => {
  const styles = useStyles();
  const tones = TEXT_TONES[variant];
  useAnnouncement(title);
  return (
    <Column gap="md" style={[styles.notice, styles[variant]]}>
      <Row gap="md" role="alert" accessible>
        <Icon name={icon} size={22} tone={tones.title} />
        <Column isFlexible>
          <Typography variant="bodyStrong" tone={tones.title}>
            {title}
          </Typography>
          {message !== undefined && (
            <Typography variant="caption" tone={tones.message}>
              {message}
            </Typography>
          )}
        </Column>
      </Row>
      {children}
    </Column>
  );
};

const useStyles = defineStyles((colors) => ({
  notice: { ...getCardStyle(colors), paddingHorizontal: 14, paddingVertical: SPACING.md },
  neutral: { borderColor: colors.switchTrack },
  accent: { backgroundColor: colors.accent, borderColor: colors.accent },
  error: { borderColor: colors.errorText },
}));
