import { Dimensions } from 'react-native';
import { z } from 'zod';

import type { Services } from '@/services/services';

import { createBrowserConnectivity } from './browserConnectivity';
import { browserFileTransfer } from './browserFileTransfer';
import { createBrowserNotificationScheduler } from './browserNotificationScheduler';

/** Query parameters that preview device states which a browser does not have. */
const previewOptionsSchema = z.object({
  notifications: z.enum(['granted', 'requestable', 'denied']).default('granted'),
  draftServer: z.literal('none').optional(),
  fontScale: z.coerce.number().positive().default(1),
});

/** Replaces the services that throw in a browser. */
export const adaptServicesForBrowser = (services: Services): Services => {
  const options = previewOptionsSchema.parse(
    Object.fromEntries(new URLSearchParams(location.search)),
  );
  Dimensions.get('window').fontScale = options.fontScale;
  return {
    ...services,
    connectivity: createBrowserConnectivity(),
    draftClient: options.draftServer === 'none' ? null : services.draftClient,
    fileTransfer: browserFileTransfer,
    notificationScheduler: createBrowserNotificationScheduler(options.notifications),
  };
};
