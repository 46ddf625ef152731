import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { CapsuleButton } from '@/components/ui/CapsuleButton';
import { LoadingIndicator } from '@/components/ui/LoadingIndicator';
import { StateMessage } from '@/components/ui/StateMessage';
import { MAX_FILE_MEGABYTES } from '@/core/transfer/exportFile';
import { useImportPreviewQuery } from '@/data/transferQueries';
import { useFileTransfers } from '@/hooks/useFileTransfers';
import { type ImportRequest, useImportRequest } from '@/state/importStore';

import { ImportReview } from './components/ImportReview';

const FileImport = ({ request }: { request: ImportRequest }): ReactNode => {
  const { t } = useTranslation();
  const { pickImportFile } = useFileTransfers();
  const { data: preview, isPending } = useImportPreviewQuery(request);
  if (preview?.isOk)
    return <ImportReview fileName={request.file.fileName} preview={preview.value} />;

  const cause = t(`transfer.failures.${preview?.error ?? 'unreadable'}`, {
    megabytes: MAX_FILE_MEGABYTES,
  });
  return (
    <Screen header={<ScreenHeader title={t('transfer.title')} />}>
      {isPending ? (
        <LoadingIndicator label={t('transfer.reading')} />
      ) : (
        <StateMessage
          icon="document-outline"
          title={t('transfer.failedTitle')}
          message={`${cause} ${t('transfer.nothingChanged')}`}
        >
          <CapsuleButton label={t('transfer.chooseAnother')} onPress={pickImportFile} />
        </StateMessage>
      )}
    </Screen>
  );
};

export const ImportScreen = (): ReactNode => {
  const request = useImportRequest();
  return request && <FileImport request={request} />;
};
