import { randomUUID } from 'expo-crypto';

import { appLifecycle } from './appLifecycle';
import { createSleepAwareClock } from './clock';
import { createConnectivity } from './connectivity';
import { createHttpDraftClient } from './draftClient';
import { fileTransfer } from './fileTransfer';
import { keyValueStore } from './keyValueStore';
import { createNotificationScheduler } from './notifications/createNotificationScheduler';
import { createScreenWakeLock } from './screenWakeLock';
import type { Services } from './services';
import { createSoundPlayer } from './soundPlayer';
import { createSpeechSynthesizer } from './speechSynthesizer';
import { vibrator } from './vibrator';

export const createDeviceServices = (): Services => {
  const draftApiUrl = process.env.EXPO_PUBLIC_DRAFT_API_URL;
  return {
    appLifecycle,
    clock: createSleepAwareClock(appLifecycle),
    connectivity: createConnectivity(appLifecycle),
    createId: randomUUID,
    draftClient: draftApiUrl ? createHttpDraftClient(draftApiUrl) : null,
    fileTransfer,
    keyValueStore,
    notificationScheduler: createNotificationScheduler(appLifecycle),
    screenWakeLock: createScreenWakeLock(),
    soundPlayer: createSoundPlayer(),
    speechSynthesizer: createSpeechSynthesizer(),
    vibrator,
  };
};
