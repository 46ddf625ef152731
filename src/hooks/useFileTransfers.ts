import { formatISO } from 'date-fns/formatISO';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/modals/ToastProvider';
import { useFileAction } from '@/components/modals/useFileAction';
import { countUtf8Bytes } from '@/core/text';
import type { Timer } from '@/core/timer/timerSchema';
import {
  MAX_FILE_BYTES,
  MAX_FILE_MEGABYTES,
  serializeBackup,
  serializeTimers,
} from '@/core/transfer/exportFile';
import { createFileName } from '@/core/transfer/fileName';
import { useRepositories } from '@/data/queryClient';
import { useStackNavigation } from '@/navigation/routes';
import { useServices } from '@/services/services';
import { loadImportFile } from '@/state/importStore';

interface FileTransfers {
  shareTimers: (timers: readonly Timer[]) => void;
  shareBackup: () => void;
  pickImportFile: () => void;
}

export const useFileTransfers = (): FileTransfers => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { clock, fileTransfer } = useServices();
  const { transferRepository } = useRepositories();
  const showToast = useToast();

  const shareTimers = useFileAction(t('transfer.shareFailed'), async (timers: readonly Timer[]) => {
    const onlyTimer = timers.length === 1 ? timers[0] : undefined;
    const title = onlyTimer?.name ?? t('transfer.timersFileTitle');
    await fileTransfer.shareJson(createFileName(title, 'json'), serializeTimers(timers));
  });

  const shareBackup = useFileAction(t('transfer.shareFailed'), async () => {
    const text = serializeBackup(await transferRepository.readBackup());
    // Import would refuse this file, so it would not be a backup.
    if (countUtf8Bytes(text) > MAX_FILE_BYTES) {
      const title = t('transfer.backupTooLarge', { megabytes: MAX_FILE_MEGABYTES });
      showToast({ title, isError: true });
      return;
    }
    const date = formatISO(clock.getEpochMs(), { representation: 'date' });
    const fileName = createFileName(t('transfer.backupFileTitle', { date }), 'json');
    await fileTransfer.shareJson(fileName, text);
  });

  const pickImportFile = useFileAction(t('transfer.failedTitle'), async () => {
    const file = await fileTransfer.pickFile();
    if (!file) return;
    loadImportFile(file);
    navigation.navigate('Import');
  });

  return { shareTimers, shareBackup, pickImportFile };
};
