import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/layout/Section';
import { Footnote } from '@/components/ui/Footnote';
import { Icon } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Touchable } from '@/components/ui/Touchable';
import { useConfirmDeletion } from '@/hooks/useConfirmDeletion';

const EXAMPLES = [
  { id: 'boxing', icon: 'barbell' },
  { id: 'breathing', icon: 'leaf' },
  { id: 'cooking', icon: 'restaurant' },
] as const;

interface ExampleListProps {
  hasOwnText: boolean;
  onSelect: (example: string) => void;
}

export const ExampleList = ({ hasOwnText, onSelect }: ExampleListProps): ReactNode => {
  const { t } = useTranslation();
  const confirmDeletion = useConfirmDeletion();
  const texts = t('describe.examples', { returnObjects: true });

  const selectExample = async (text: string): Promise<void> => {
    const prompt = {
      title: t('describe.replaceTitle'),
      message: t('describe.replaceMessage'),
      confirmLabel: t('describe.replace'),
    };
    if (!hasOwnText || (await confirmDeletion(prompt))) onSelect(text);
  };

  return (
    <Section title={t('describe.examplesTitle')}>
      <ListCard>
        {EXAMPLES.map(({ id, icon }) => (
          <Touchable key={id} aria-label={texts[id]} onPress={() => void selectExample(texts[id])}>
            <ListRow
              leading={<Icon name={icon} size={18} tone="accentText" />}
              title={texts[id]}
              titleVariant="body"
            />
          </Touchable>
        ))}
      </ListCard>
      <Footnote icon="shield-checkmark-outline" text={t('describe.privacy')} />
    </Section>
  );
};
