import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/layout/Section';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { MAX_LISTED_ENTRY_COUNT } from '@/core/transfer/parseImportFile';

interface TruncatedListProps<Entry> {
  title: string;
  entries: readonly Entry[];
  getRowProps: (entry: Entry) => ListRowProps;
}

/** A section that lists its first entries and counts the rest. It is hidden when empty. */
export const TruncatedList = <Entry,>({
  title,
  entries,
  getRowProps,
}: TruncatedListProps<Entry>): ReactNode => {
  const { t } = useTranslation();
  if (entries.length === 0) return null;
  const omittedCount = entries.length - MAX_LISTED_ENTRY_COUNT;
  return (
    <Section title={title}>
      <ListCard>
        {entries.slice(0, MAX_LISTED_ENTRY_COUNT).map((entry, index) => (
          <ListRow key={index} {...getRowProps(entry)} />
        ))}
        {omittedCount > 0 && (
          <ListRow
            title={t('transfer.moreTimers', { value: omittedCount })}
            titleVariant="body"
            titleTone="mutedText"
          />
        )}
      </ListCard>
    </Section>
  );
};
