import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { Session } from '@/core/history/sessionSchema';
import { createFileName } from '@/core/transfer/fileName';
import { useServices } from '@/services/services';
import { defineStyles } from '@/theme/defineStyles';

import { SessionImage } from './SessionImage';
import { Sheet } from '../modals/Sheet';
import { useFileAction } from '../modals/useFileAction';
import { CapsuleButton } from '../ui/CapsuleButton';
import { getCardStyle } from '../ui/Card';
import { IconButton } from '../ui/IconButton';

const MAX_RING_SIZE = 220;

/** A header button that previews the session's image and then shares it. */
export const ShareSessionButton = ({ session }: { session: Session }): ReactNode => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const { fileTransfer } = useServices();
  const imageRef = useRef<View>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const shareImage = useFileAction(t('transfer.shareFailed'), () =>
    fileTransfer.shareViewImage(createFileName(session.timerName, 'png'), imageRef),
  );

  return (
    <>
      <IconButton
        icon="share-outline"
        accessibilityLabel={t('common.share')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('session.shareTitle')} onClose={() => setIsSheetOpen(false)}>
          <View style={styles.preview}>
            <SessionImage
              ref={imageRef}
              session={session}
              ringSize={Math.min(MAX_RING_SIZE, height / 3)}
            />
          </View>
          <CapsuleButton
            icon="share-outline"
            label={t('session.shareImage')}
            onPress={() => shareImage()}
          />
        </Sheet>
      )}
    </>
  );
};

const useStyles = defineStyles((colors) => ({
  preview: { ...getCardStyle(colors), overflow: 'hidden' },
}));
