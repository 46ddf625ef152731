import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import type { TimerIssue } from '@/core/timer/validateTimer';
import type { ImportContent } from '@/core/transfer/parseImportFile';
import { formatIssue } from '@/i18n/formatTimer';

import { TruncatedList } from './TruncatedList';

/** A malformed value has no rule to quote, so its JSON path helps whoever edited the file. */
const formatReason = (t: TFunction, issue: TimerIssue | undefined): string => {
  const reason = formatIssue(t, issue?.code ?? 'malformed');
  const path = issue?.code === 'malformed' ? issue.path.map(String).join('.') : '';
  return path === '' ? reason : `${reason} (${path})`;
};

export const InvalidEntryList = ({ content }: { content: ImportContent }): ReactNode => {
  const { t } = useTranslation();
  const { invalidTimers, invalidSessionCount, hasInvalidSettings } = content;

  const entries: { title: string; issue?: TimerIssue }[] = invalidTimers.map((timer) => ({
    title: timer.name || t('transfer.numberedTimer', { number: timer.timerNumber }),
    issue: timer.issues[0],
  }));
  if (invalidSessionCount > 0) {
    entries.unshift({ title: t('transfer.invalidSessions', { count: invalidSessionCount }) });
  }
  if (hasInvalidSettings) entries.unshift({ title: t('settings.title') });

  return (
    <TruncatedList
      title={t('transfer.cannotImport')}
      entries={entries}
      getRowProps={({ title, issue }) => ({
        leading: <Icon name="alert-circle" size={24} tone="errorText" />,
        title,
        detail: formatReason(t, issue),
        detailTone: 'errorText',
      })}
    />
  );
};
