import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createRequiredContext } from '@/createRequiredContext';
import { useWriteFailureListener } from '@/data/useStorageMutation';
import { getFailureCause } from '@/storage/storageError';
import { SIZES, SPACING } from '@/theme/metrics';

import { useFadeInStyle } from './useFadeInStyle';
import { Notice } from '../ui/Notice';

const SUCCESS_DURATION_MS = 2500;
const ERROR_DURATION_MS = 6000;

interface Toast {
  title: string;
  message?: string;
  isError?: boolean;
}

export const [ToastContext, useToast] =
  createRequiredContext<(toast: Toast) => void>('ToastContext');

const ToastBanner = ({ title, message, isError }: Toast): ReactNode => {
  const insets = useSafeAreaInsets();
  const fadeInStyle = useFadeInStyle();
  return (
    <Animated.View style={[styles.banner, { top: insets.top + SIZES.header }, fadeInStyle]}>
      <Notice
        variant={isError ? 'error' : 'neutral'}
        icon={isError ? 'alert-circle' : 'checkmark-circle'}
        title={title}
        message={message}
      />
    </Animated.View>
  );
};

/** Shows brief messages above the app, including every failed write that no screen shows. */
export const ToastProvider = ({ children }: { children: ReactNode }): ReactNode => {
  const { t } = useTranslation();
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return undefined;
    const durationMs = toast.isError ? ERROR_DURATION_MS : SUCCESS_DURATION_MS;
    const timeoutId = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  useWriteFailureListener(
    useCallback(
      (error) => {
        const message = t(`storage.causes.${getFailureCause(error)}`);
        setToast({ title: t('storage.saveFailed'), message, isError: true });
      },
      [t],
    ),
  );

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <ToastBanner {...toast} />}
    </ToastContext>
  );
};

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    left: 0,
    right: 0,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    pointerEvents: 'none',
  },
});
