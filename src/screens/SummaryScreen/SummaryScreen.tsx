import type { ReactNode } from 'react';

import type { ScreenProps } from '@/navigation/routes';

import { StoredTimerSummary } from './components/StoredTimerSummary';
import { TemplateSummary } from './components/TemplateSummary';

export const SummaryScreen = ({ route: { params } }: ScreenProps<'Summary'>): ReactNode =>
  'templateId' in params ? (
    <TemplateSummary templateId={params.templateId} />
  ) : (
    <StoredTimerSummary timerId={params.timerId} />
  );
