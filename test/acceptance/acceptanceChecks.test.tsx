import { screen } from '@testing-library/react-native';

import {
  advanceSeconds,
  applyChange,
  fillField,
  getControl,
  launchApp,
  launchIntoEditor,
  launchIntoRun,
  launchWithTimer,
  relaunchApp,
  setAppActive,
  tapControl,
  tapControls,
} from '../helpers/appHarness';
import { buildCountdownCue, buildIntervalTimer, buildStep, buildTimer } from '../helpers/builders';
import { listFirstArguments } from '../helpers/mockCalls';

describe('1. Empty library', () => {
  it('shows the empty state and the templates', async () => {
    await launchApp();

    expect(screen.getByText('No timers yet')).toBeOnTheScreen();
    expect(getControl('Tabata')).toBeOnTheScreen();
  });

  it('asks for no sign-in', async () => {
    await launchApp();

    expect(screen.queryByText(/sign in|log in|account/i)).toBeNull();
  });
});

describe('2. Total with skip', () => {
  it('is 1:30 (10 + 90 − 10)', async () => {
    await launchIntoEditor(buildIntervalTimer());

    await tapControl('Skip final step', 'switch');
    await tapControl('Save');

    expect(screen.getByLabelText('Total time: 1:30')).toBeOnTheScreen();
    expect(getControl('Start')).toBeOnTheScreen();
  });
});

describe('3. Time by color', () => {
  it('is 60 s red, 20 s blue and 10 s in the Prep color', async () => {
    await launchWithTimer(buildIntervalTimer({ skipFinalStep: true }));

    await tapControl('Intervals');

    expect(screen.getByLabelText('Work, Red, 1:00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Rest, Blue, 0:20')).toBeOnTheScreen();
    expect(screen.getByLabelText('Prep, Yellow, 0:10')).toBeOnTheScreen();
  });
});

describe('4. Skip control during a run', () => {
  it('starts the second step with its color and full duration', async () => {
    await launchIntoRun(buildIntervalTimer());
    await advanceSeconds(3.5);

    await tapControl('Skip');
    await advanceSeconds(0.5);

    expect(screen.getByRole('heading', { name: 'Work' })).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toHaveTextContent('0:20');
    expect(screen.getByTestId('run-background')).toHaveAnimatedStyle({
      backgroundColor: 'rgba(217, 45, 58, 1)',
    });
  });
});

describe('5. Disabled control', () => {
  it('shows the total remaining time while it is on', async () => {
    await launchIntoRun(buildIntervalTimer());

    expect(screen.getByText('1:40')).toBeOnTheScreen();
  });

  it('hides the total remaining time once it is turned off in the Summary', async () => {
    await launchWithTimer(buildIntervalTimer());
    await tapControl('Intervals');

    await tapControl('Total remaining time', 'switch');
    await tapControl('Start');

    expect(screen.getByRole('timer')).toHaveTextContent('0:10');
    expect(screen.queryByText('1:40')).toBeNull();
  });
});

describe('6. Countdown cue', () => {
  it('ticks at 3, 2 and 1', async () => {
    const timer = buildTimer({
      items: [buildStep({ durationSec: 10, cues: [buildCountdownCue()] })],
    });
    const { soundPlayer } = await launchIntoRun(timer);

    const tickCounts = [];
    for (let elapsedSec = 1; elapsedSec <= 10; elapsedSec++) {
      await advanceSeconds(1);
      tickCounts.push(
        listFirstArguments(soundPlayer.playSound).filter((id) => id === 'tick').length,
      );
    }

    expect(tickCounts).toEqual([0, 0, 0, 0, 0, 0, 1, 2, 3, 3]);
  });
});

describe('7. Rounds progress', () => {
  it('shows "Round 2/3" in the second repetition', async () => {
    await launchIntoRun(buildIntervalTimer({ progressMode: 'rounds' }));

    await advanceSeconds(40);

    expect(screen.getByText('Round 2/3')).toBeOnTheScreen();
  });
});

describe('8. AI draft', () => {
  const generateDraft = async () => {
    const services = await launchApp();
    await tapControl('Describe with AI');
    await fillField('What should it do?', '5 rounds of 40 s work 20 s rest, skip the last rest');
    await tapControl('Generate');
    await advanceSeconds(1);
    return services;
  };

  it('opens the Editor with a group ×5 and skipFinalStep on', async () => {
    await generateDraft();

    expect(screen.getByText('Review before saving')).toBeOnTheScreen();
    expect(screen.getByText('× 5')).toBeOnTheScreen();
    expect(getControl('Skip final step', 'switch')).toBeChecked();
  });

  it('leaves the library unchanged without Save', async () => {
    const { keyValueStore } = await generateDraft();

    await tapControls('Back', 'Back', 'Discard');

    expect(screen.getByText('No timers yet')).toBeOnTheScreen();
    expect(keyValueStore.getTexts()).toEqual({});
  });
});

describe('9. AI offline', () => {
  it('disables Generate and shows the offline note', async () => {
    const { connectivity } = await launchApp();
    await applyChange(() => connectivity.setIsOnline(false));

    await tapControl('Describe with AI');
    await fillField('What should it do?', '20/10 × 8');

    expect(getControl('Generate')).toBeDisabled();
    expect(screen.getByText('Needs connection; build manually instead')).toBeOnTheScreen();
  });
});

describe('10. Validation', () => {
  it('shows an inline error for a duration of 0 and saves nothing', async () => {
    const { keyValueStore } = await launchApp();
    await tapControl('Build manually');
    await fillField('Timer name', 'Plank');

    await tapControl('Save');

    expect(screen.getByText('Set at least 1 second')).toBeOnTheScreen();
    expect(keyValueStore.getTexts()).toEqual({});
  });
});

describe('11. Persistence', () => {
  it('keeps a saved timer unchanged after a force-quit', async () => {
    const services = await launchApp();
    await tapControls('Build manually', 'Add repeat group');
    await fillField('Timer name', 'Sprints');
    await tapControl('Save');
    const storedTexts = services.keyValueStore.getTexts();

    await relaunchApp(services);
    await tapControl('Sprints');

    expect(screen.getByLabelText('Total time: 2:15')).toBeOnTheScreen();
    expect(services.keyValueStore.getTexts()).toEqual(storedTexts);
  });
});

describe('12. Background accuracy', () => {
  const runInBackground = async (seconds) => {
    const items = [buildStep({ durationSec: 60 }), buildStep({ label: 'Rest', durationSec: 30 })];
    const services = await launchIntoRun(buildTimer({ items }));
    await setAppActive(services, false);
    jest.setSystemTime(Date.now() + seconds * 1000);
    await setAppActive(services, true);
    return services;
  };

  it('has 30 s left of a 60 s step after 30 s in the background', async () => {
    await runInBackground(30);

    expect(screen.getByRole('timer')).toHaveTextContent('0:30');
  });

  it.each([
    [30, []],
    [61, ['Rest · 0:30']],
  ])('after %i s has delivered the notifications %j', async (seconds, expectedTitles) => {
    const { notificationScheduler } = await runInBackground(seconds);

    expect(notificationScheduler.listDeliveredTitles()).toEqual(expectedTitles);
  });
});
