import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Circle } from '@/components/ui/Circle';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { toggleMute } from '@/core/run/runTransitions';
import { useRunController } from '@/state/run/runRuntime';
import { SIZES } from '@/theme/metrics';

import { useRunDisplay } from '../RunDisplayContext';

interface HeaderButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** Becomes a plain status icon while the screen is locked. */
const HeaderButton = ({ icon, label, onPress }: HeaderButtonProps): ReactNode => {
  const { foreground, isLocked } = useRunDisplay();
  return isLocked ? (
    <Circle size={SIZES.touchTarget}>
      <Icon name={icon} size={24} color={foreground.text} />
    </Circle>
  ) : (
    <IconButton icon={icon} color={foreground.text} accessibilityLabel={label} onPress={onPress} />
  );
};

export const LockButton = (): ReactNode => {
  const { t } = useTranslation();
  const { isLocked, setIsLocked } = useRunDisplay();
  return (
    <HeaderButton
      icon={isLocked ? 'lock-closed' : 'lock-open-outline'}
      label={t('run.lock')}
      onPress={() => setIsLocked(true)}
    />
  );
};

export const MuteButton = (): ReactNode => {
  const { t } = useTranslation();
  const { isMuted } = useRunDisplay().run;
  const { applyTransition } = useRunController();
  return (
    <HeaderButton
      icon={isMuted ? 'volume-mute' : 'volume-high'}
      label={t(isMuted ? 'run.unmute' : 'run.mute')}
      onPress={() => applyTransition(toggleMute)}
    />
  );
};
