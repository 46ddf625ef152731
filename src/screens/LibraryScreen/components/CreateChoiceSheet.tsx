import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { layoutStyles } from '@/components/layout/layoutStyles';
import { Row } from '@/components/layout/Stack';
import { Sheet } from '@/components/modals/Sheet';
import { useSheetChoice } from '@/components/modals/useSheetChoice';
import { Badge } from '@/components/ui/Badge';
import { IconCircle } from '@/components/ui/IconCircle';
import { LinkRow } from '@/components/ui/LinkRow';
import { ListCard } from '@/components/ui/ListCard';
import { useFileTransfers } from '@/hooks/useFileTransfers';
import { useOpenEditor } from '@/hooks/useOpenEditor';
import { useStackNavigation } from '@/navigation/routes';

import { Tile, TileGrid } from './Tile';

export const CreateChoiceSheet = ({ onClose }: { onClose: () => void }): ReactNode => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { openBlankEditor } = useOpenEditor();
  const { pickImportFile } = useFileTransfers();
  const chooseAction = useSheetChoice(onClose);

  return (
    <Sheet title={t('create.title')} onClose={onClose}>
      <TileGrid>
        <Tile
          title={t('create.manual')}
          detail={t('create.manualHint')}
          onPress={() => chooseAction(openBlankEditor)}
        >
          <IconCircle icon="construct" size={44} isAccented />
        </Tile>
        <Tile
          title={t('create.describe')}
          detail={t('create.describeHint')}
          onPress={() => chooseAction(() => navigation.navigate('Describe'))}
        >
          <Row style={layoutStyles.wrappingRow}>
            <IconCircle icon="sparkles" size={44} isAccented />
            <Badge label={t('create.preview')} />
          </Row>
        </Tile>
      </TileGrid>
      <ListCard>
        <LinkRow
          icon="flash"
          title={t('quickTimer.title')}
          detail={t('create.quickHint')}
          onPress={() => chooseAction(() => navigation.navigate('QuickTimer'))}
        />
        <LinkRow
          icon="download-outline"
          title={t('create.import')}
          detail={t('create.importHint')}
          onPress={() => chooseAction(pickImportFile)}
        />
      </ListCard>
    </Sheet>
  );
};
