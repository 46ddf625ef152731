import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useRunController } from '@/state/run/runRuntime';

import { ActiveRun } from './components/ActiveRun';
import { useRunExit } from './hooks/useRunExit';
import { useScreenWakeLock } from './hooks/useScreenWakeLock';

export const RunScreen = (): ReactNode => {
  const sample = useStore(useRunController().sampleStore);
  useRunExit(sample?.run);
  useScreenWakeLock();

  return sample && sample.run.state.status !== 'finished' ? <ActiveRun sample={sample} /> : null;
};
