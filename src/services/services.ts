import type { CreateId } from '@/core/timer/createTimer';
import { createRequiredContext } from '@/createRequiredContext';

import type { AppLifecycle } from './appLifecycle';
import type { Clock } from './clock';
import type { Connectivity } from './connectivity';
import type { DraftClient } from './draftClient';
import type { FileTransfer } from './fileTransfer';
import type { KeyValueStore } from './keyValueStore';
import type { NotificationScheduler } from './notifications/notificationScheduler';
import type { ScreenWakeLock } from './screenWakeLock';
import type { SoundPlayer } from './soundPlayer';
import type { SpeechSynthesizer } from './speechSynthesizer';
import type { Vibrator } from './vibrator';

/** The device capabilities that an entry point or a test passes to `App`. */
export interface Services {
  appLifecycle: AppLifecycle;
  clock: Clock;
  connectivity: Connectivity;
  createId: CreateId;
  /** `null` in a build without a draft server address. */
  draftClient: DraftClient | null;
  fileTransfer: FileTransfer;
  keyValueStore: KeyValueStore;
  notificationScheduler: NotificationScheduler;
  screenWakeLock: ScreenWakeLock;
  soundPlayer: SoundPlayer;
  speechSynthesizer: SpeechSynthesizer;
  vibrator: Vibrator;
}

export const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesContext');
