import { useToast } from './ToastProvider';
import { useExclusiveAction } from '../ui/useExclusiveAction';

/** Wraps an action that opens the system's share sheet or file picker. A failure shows a toast. */
export const useFileAction = <Parameters extends unknown[]>(
  failureTitle: string,
  runAction: (...parameters: Parameters) => Promise<void>,
): ((...parameters: Parameters) => void) => {
  const showToast = useToast();
  return useExclusiveAction(async (...parameters: Parameters) => {
    try {
      await runAction(...parameters);
    } catch {
      showToast({ title: failureTitle, isError: true });
    }
  });
};
