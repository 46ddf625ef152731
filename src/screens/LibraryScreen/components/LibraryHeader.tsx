import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { IconButton } from '@/components/ui/IconButton';
import { Wordmark } from '@/components/ui/Wordmark';
import { defineStyles } from '@/theme/defineStyles';
import { RADII } from '@/theme/metrics';

import { CreateChoiceSheet } from './CreateChoiceSheet';

export const LibraryHeader = (): ReactNode => {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ScreenHeader
        navigationButton="menu"
        title={<Wordmark />}
        action={
          <IconButton
            icon="add"
            tone="textOnAccent"
            accessibilityLabel={t('create.title')}
            onPress={() => setIsSheetOpen(true)}
            style={styles.createButton}
          />
        }
      />
      {isSheetOpen && <CreateChoiceSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
};

const useStyles = defineStyles((colors) => ({
  createButton: { marginRight: 6, borderRadius: RADII.capsule, backgroundColor: colors.accent },
}));
