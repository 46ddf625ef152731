import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { ConfirmationProvider } from '@/components/modals/ConfirmationProvider';
import { SheetProvider } from '@/components/modals/SheetProvider';
import { ToastProvider } from '@/components/modals/ToastProvider';
import { RootNavigator } from '@/navigation/RootNavigator';
import { CrashScreen } from '@/screens/CrashScreen/CrashScreen';

import { AppearanceProvider } from './AppearanceProvider';
import { LanguageProvider } from './LanguageProvider';
import { RunProvider } from './RunProvider';

/** Everything that depends on the fonts and the stored settings. */
export const AppShell = (): ReactNode => (
  <LanguageProvider>
    <AppearanceProvider>
      <ErrorBoundary FallbackComponent={CrashScreen}>
        <RunProvider>
          <ToastProvider>
            <ConfirmationProvider>
              <SheetProvider>
                <RootNavigator />
              </SheetProvider>
            </ConfirmationProvider>
          </ToastProvider>
        </RunProvider>
      </ErrorBoundary>
    </AppearanceProvider>
  </LanguageProvider>
);
