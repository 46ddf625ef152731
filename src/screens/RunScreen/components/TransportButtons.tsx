import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Circle } from '@/components/ui/Circle';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { pauseRun, resumeRun, rewindStep, skipStep } from '@/core/run/runTransitions';
import { useRunController } from '@/state/run/runRuntime';

import { useRunConfirmations } from '../hooks/useRunConfirmations';
import { useRunDisplay } from '../RunDisplayContext';
import { RunText } from './RunText';

const BUTTON_DIAMETERS = { primary: 88, secondary: 56 };
const COMPACT_BUTTON_DIAMETERS = { primary: 64, secondary: 44 };

interface TransportButtonProps {
  command: 'pause' | 'resume' | 'stop' | 'back' | 'skip' | 'restart';
  icon: IconName;
  isPrimary?: boolean;
  onPress: () => void;
}

const TransportButton = ({
  command,
  icon,
  isPrimary,
  onPress,
}: TransportButtonProps): ReactNode => {
  const { t } = useTranslation();
  const { backgroundColor, foreground, isCompact } = useRunDisplay();
  const size = (isCompact ? COMPACT_BUTTON_DIAMETERS : BUTTON_DIAMETERS)[
    isPrimary ? 'primary' : 'secondary'
  ];
  const label = t(`run.${command}`);
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Circle size={size} color={isPrimary ? foreground.text : foreground.control}>
        <Icon name={icon} size={size * 0.4} color={isPrimary ? backgroundColor : foreground.text} />
      </Circle>
      <RunText variant="captionStrong" maxFontSizeMultiplier={1}>
        {label}
      </RunText>
    </Touchable>
  );
};

export const PauseButton = (): ReactNode => {
  const isPaused = useRunDisplay().run.state.status === 'paused';
  const { applyTransition } = useRunController();
  return (
    <TransportButton
      command={isPaused ? 'resume' : 'pause'}
      icon={isPaused ? 'play' : 'pause'}
      isPrimary
      onPress={() => applyTransition(isPaused ? resumeRun : pauseRun)}
    />
  );
};

export const StopButton = (): ReactNode => (
  <TransportButton command="stop" icon="stop" onPress={useRunConfirmations().confirmStop} />
);

export const BackButton = (): ReactNode => {
  const { applyTransition } = useRunController();
  if (!useRunDisplay().run.timer.runControls.allowSkip) return null;
  return (
    <TransportButton
      command="back"
      icon="play-skip-back"
      onPress={() => applyTransition(rewindStep)}
    />
  );
};

export const SkipButton = (): ReactNode => {
  const { applyTransition } = useRunController();
  if (!useRunDisplay().run.timer.runControls.allowSkip) return null;
  return (
    <TransportButton
      command="skip"
      icon="play-skip-forward"
      onPress={() => applyTransition(skipStep)}
    />
  );
};

export const RestartButton = (): ReactNode => {
  const { confirmRestart } = useRunConfirmations();
  if (!useRunDisplay().run.timer.runControls.allowRestart) return null;
  return <TransportButton command="restart" icon="refresh" onPress={confirmRestart} />;
};

const styles = StyleSheet.create({
  button: { alignItems: 'center', gap: 5 },
});
