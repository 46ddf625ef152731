import { defineTemplate } from '@/core/templates/templateDefinitions';
import { TEMPLATE_IDS } from '@/core/templates/templateIds';
import { createTimer, duplicateTimer } from '@/core/timer/createTimer';
import { flattenTimer } from '@/core/timer/flattenTimer';
import { defineQuickTimer } from '@/core/timer/quickTimer';
import { getTimerTotals } from '@/core/timer/timerTotals';
import { listTimerIssues } from '@/core/timer/validateTimer';
import { en } from '@/i18n/locales/en';
import { TRANSLATIONS } from '@/i18n/translations';

import { buildCreationContext, buildTimer } from '../../../helpers/builders';

describe('duplicateTimer', () => {
  it('resets what belongs to the original', () => {
    const timer = buildTimer({
      templateId: 'tabata',
      isFavorite: true,
      lastRunAt: '2027-01-02T00:00:00Z',
    });

    expect(duplicateTimer(timer, '(copy)', buildCreationContext())).toMatchObject({
      templateId: null,
      isFavorite: false,
      lastRunAt: null,
    });
  });

  it('truncates a long name by whole characters so that the suffix fits', () => {
    const timer = buildTimer({ name: '🥊'.repeat(60) });

    expect(duplicateTimer(timer, '(copy)', buildCreationContext()).name).toBe(
      `${'🥊'.repeat(53)} (copy)`,
    );
  });
});

describe('defineQuickTimer', () => {
  it.each([
    [{ prepareSec: 10, workSec: 30, restSec: 15, roundCount: 2 }, [10, 30, 15, 30]],
    [{ prepareSec: 0, workSec: 30, restSec: 0, roundCount: 2 }, [30, 30]],
    [{ prepareSec: 0, workSec: 30, restSec: 15, roundCount: 1 }, [30]],
  ])('expands %j to %j', (values, expectedDurations) => {
    const flatSteps = flattenTimer(defineQuickTimer(values, 'Quick', en.presets));

    expect(flatSteps.map(({ step }) => step.durationSec)).toEqual(expectedDurations);
  });
});

describe('templates', () => {
  const createTemplate = (templateId, { templates, presets }) => {
    const definition = defineTemplate(templateId, templates.names[templateId], {
      ...presets,
      ...templates.labels,
    });
    return createTimer(definition, 'template', buildCreationContext());
  };

  it.each(Object.keys(TRANSLATIONS))('are all valid in %s', (language) => {
    const templates = TEMPLATE_IDS.map((id) =>
      createTemplate(id, TRANSLATIONS[language].translation),
    );

    expect(templates.flatMap(listTimerIssues)).toEqual([]);
  });

  it.each([
    ['tabata', 240],
    ['boxing', 670],
    ['focus', 7200],
    ['breathing', 240],
    ['speech', 450],
  ])('include %s, which lasts %i s', (templateId, durationSec) => {
    expect(getTimerTotals(createTemplate(templateId, en)).durationSec).toBe(durationSec);
  });
});
