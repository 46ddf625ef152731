import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/layout/Section';
import { ColorRing } from '@/components/timers/ColorRing';
import { Icon, type IconName } from '@/components/ui/Icon';
import { formatDuration } from '@/core/duration';
import { TEMPLATE_IDS, type TemplateId } from '@/core/templates/templateIds';
import { listColorSegments } from '@/core/timer/colorSegments';
import { getTimerTotals } from '@/core/timer/timerTotals';
import { useTimerFactory } from '@/hooks/useTimerFactory';
import { formatTimerSize, joinDetails } from '@/i18n/formatTimer';
import { useStackNavigation } from '@/navigation/routes';

import { Tile, TileGrid } from './Tile';

const TEMPLATE_ICONS: Record<TemplateId, IconName> = {
  tabata: 'flame',
  boxing: 'fitness',
  focus: 'book',
  breathing: 'leaf',
  speech: 'mic',
  coffee: 'cafe',
  emom: 'barbell',
  meditation: 'flower',
  stretching: 'body',
  tidyUp: 'home',
};

const TemplateTile = ({ templateId }: { templateId: TemplateId }): ReactNode => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const template = useTimerFactory().createFromTemplate(templateId);
  const totals = getTimerTotals(template);
  return (
    <Tile
      title={template.name}
      detail={joinDetails([formatTimerSize(t, totals), formatDuration(totals.durationSec)])}
      onPress={() => navigation.navigate('Summary', { templateId })}
    >
      <ColorRing segments={listColorSegments(template)} size={52} strokeWidth={6}>
        <Icon name={TEMPLATE_ICONS[templateId]} />
      </ColorRing>
    </Tile>
  );
};

export const TemplateGrid = memo(function TemplateGrid(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('library.startingPoints')}>
      <TileGrid>
        {TEMPLATE_IDS.map((templateId) => (
          <TemplateTile key={templateId} templateId={templateId} />
        ))}
      </TileGrid>
    </Section>
  );
});
