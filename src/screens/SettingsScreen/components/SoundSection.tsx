import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Section } from '@/components/layout/Section';
import { ListCard } from '@/components/ui/ListCard';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useSettings, useUpdateSettings } from '@/data/settingsQueries';

import { VolumeRow } from './VolumeRow';

export const SoundSection = (): ReactNode => {
  const { t } = useTranslation();
  const settings = useSettings();
  const { mutate: updateSettings } = useUpdateSettings();
  return (
    <Section title={t('settings.soundSection')}>
      <ListCard>
        <VolumeRow />
        <SwitchRow
          title={t('settings.vibration')}
          isOn={settings.vibrationOn}
          onChange={(vibrationOn) => updateSettings({ vibrationOn })}
        />
        <SwitchRow
          title={t('settings.speech')}
          detail={Platform.OS === 'android' ? t('settings.speechAndroidHint') : undefined}
          isOn={settings.isSpeechEnabled}
          onChange={(isSpeechEnabled) => updateSettings({ isSpeechEnabled })}
        />
        <SwitchRow
          title={t('settings.silentMode')}
          detail={t(
            settings.canPlayInSilentMode
              ? 'settings.silentModeOnHint'
              : 'settings.silentModeOffHint',
          )}
          isOn={settings.canPlayInSilentMode}
          onChange={(canPlayInSilentMode) => updateSettings({ canPlayInSilentMode })}
        />
      </ListCard>
    </Section>
  );
};
