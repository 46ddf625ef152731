import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { createSession } from '@/core/history/createSession';
import type { Run } from '@/core/run/runState';
import { formatStepNames } from '@/i18n/formatTimer';
import { replaceStackWith, useStackNavigation } from '@/navigation/routes';
import { readClock } from '@/services/clock';
import { useServices } from '@/services/services';

import { useRunConfirmations } from './useRunConfirmations';

/** The only way off the Run screen is Done: going back asks to stop, and finishing opens Done. */
export const useRunExit = (run: Run | undefined): void => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { clock } = useServices();
  const { confirmStop } = useRunConfirmations();
  const finishedRun = run?.state.status === 'finished' ? run : undefined;

  usePreventRemove(run !== undefined && !finishedRun, confirmStop);

  const openDone = useEffectEvent((endedRun: Run) => {
    const session = createSession(endedRun, readClock(clock), (steps) => formatStepNames(t, steps));
    navigation.dispatch(replaceStackWith('Done', { session }));
  });

  useEffect(() => {
    if (finishedRun) openDone(finishedRun);
  }, [finishedRun]);
};
