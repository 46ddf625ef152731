import { useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Section } from '@/components/layout/Section';
import { RunControlSwitches } from '@/components/timers/RunControlSwitches';
import { ListCard } from '@/components/ui/ListCard';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useSettings, useUpdateSettings } from '@/data/settingsQueries';

import { AboutSection } from './components/AboutSection';
import { AppearanceSection } from './components/AppearanceSection';
import { DataSection } from './components/DataSection';
import { NotificationStatusRow } from './components/NotificationStatusRow';
import { SoundSection } from './components/SoundSection';

export const SettingsScreen = (): ReactNode => {
  const { t } = useTranslation();
  const isInDrawer = useRoute().name === 'Settings';
  const settings = useSettings();
  const { mutate: updateSettings } = useUpdateSettings();

  return (
    <Screen
      header={
        <ScreenHeader navigationButton={isInDrawer ? 'menu' : 'back'} title={t('settings.title')} />
      }
    >
      <SoundSection />
      <AppearanceSection />
      <Section title={t('settings.runningSection')}>
        <ListCard>
          <SwitchRow
            title={t('settings.keepAwake')}
            isOn={settings.keepAwake}
            onChange={(keepAwake) => updateSettings({ keepAwake })}
          />
          <NotificationStatusRow />
        </ListCard>
      </Section>
      <Section title={t('settings.controlsSection')}>
        <RunControlSwitches
          runControls={settings.defaultRunControls}
          onChange={(defaultRunControls) => updateSettings({ defaultRunControls })}
        />
      </Section>
      <DataSection />
      <AboutSection />
    </Screen>
  );
};
