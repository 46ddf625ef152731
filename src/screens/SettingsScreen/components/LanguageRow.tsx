import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/modals/Sheet';
import { Icon } from '@/components/ui/Icon';
import { LinkRow } from '@/components/ui/LinkRow';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Touchable } from '@/components/ui/Touchable';
import { LANGUAGES, type Settings } from '@/core/settings/settingsSchema';
import { useSettings, useUpdateSettings } from '@/data/settingsQueries';
import { LANGUAGE_NAMES } from '@/i18n/languages';

const LANGUAGE_OPTIONS = ['system', ...LANGUAGES] as const;

export const LanguageRow = (): ReactNode => {
  const { t } = useTranslation();
  const selectedLanguage = useSettings().language;
  const { mutate: updateSettings } = useUpdateSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const formatLanguage = (language: Settings['language']): string =>
    language === 'system' ? t('settings.systemLanguage') : LANGUAGE_NAMES[language];

  const selectLanguage = (language: Settings['language']): void => {
    setIsSheetOpen(false);
    updateSettings({ language });
  };

  return (
    <>
      <LinkRow
        title={t('settings.language')}
        detail={formatLanguage(selectedLanguage)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('settings.language')} onClose={() => setIsSheetOpen(false)}>
          <ListCard>
            {LANGUAGE_OPTIONS.map((language) => (
              <Touchable
                key={language}
                role="radio"
                aria-label={formatLanguage(language)}
                aria-checked={language === selectedLanguage}
                onPress={() => selectLanguage(language)}
              >
                <ListRow
                  title={formatLanguage(language)}
                  trailing={
                    language === selectedLanguage && <Icon name="checkmark" tone="accentText" />
                  }
                />
              </Touchable>
            ))}
          </ListCard>
        </Sheet>
      )}
    </>
  );
};
