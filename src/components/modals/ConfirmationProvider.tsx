import { type ReactNode, useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { createRequiredContext } from '@/createRequiredContext';

import { Dialog } from './Dialog';
import { ButtonRow } from '../ui/ButtonRow';
import { CapsuleButton } from '../ui/CapsuleButton';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  /** Omit it for a dialog that only informs. */
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface PendingConfirmation extends Confirmation {
  onAnswer: (isConfirmed: boolean) => void;
}

const [ConfirmationContext, useSetConfirmation] =
  createRequiredContext<(confirmation: PendingConfirmation | null) => void>('ConfirmationContext');

export const ConfirmationProvider = ({ children }: { children: ReactNode }): ReactNode => {
  const [confirmation, setConfirmation] = useState<PendingConfirmation | null>(null);
  return (
    <ConfirmationContext value={setConfirmation}>
      {children}
      {confirmation && (
        <Dialog
          title={confirmation.title}
          message={confirmation.message}
          onDismiss={() => confirmation.onAnswer(false)}
        >
          <ButtonRow>
            {confirmation.cancelLabel !== undefined && (
              <CapsuleButton
                variant="secondary"
                label={confirmation.cancelLabel}
                onPress={() => confirmation.onAnswer(false)}
              />
            )}
            <CapsuleButton
              variant={confirmation.isDestructive ? 'danger' : 'primary'}
              label={confirmation.confirmLabel}
              onPress={() => confirmation.onAnswer(true)}
            />
          </ButtonRow>
        </Dialog>
      )}
    </ConfirmationContext>
  );
};

/** Returns a function that shows a dialog. Unmounting the caller closes it and answers `false`. */
export const useConfirmation = (): ((confirmation: Confirmation) => Promise<boolean>) => {
  const setConfirmation = useSetConfirmation();
  const pendingAnswerRef = useRef<PendingConfirmation['onAnswer']>(null);
  useEffect(() => () => pendingAnswerRef.current?.(false), []);

  return useCallback(
    (confirmation) =>
      new Promise((resolve) => {
        const onAnswer = (isConfirmed: boolean): void => {
          pendingAnswerRef.current = null;
          setConfirmation(null);
          resolve(isConfirmed);
        };
        pendingAnswerRef.current = onAnswer;
        Keyboard.dismiss();
        setConfirmation({ ...confirmation, onAnswer });
      }),
    [setConfirmation],
  );
};
