import { fireEvent, screen } from '@testing-library/react-native';

import { applyChange, getControl, launchApp, tapControl, tapControls } from '../helpers/appHarness';
import { buildSession, buildTimer } from '../helpers/builders';
import { buildFileText, buildPickedFile } from '../helpers/files';

const launchIntoSettings = async (storedValues) => {
  const services = await launchApp({ storedValues });
  await tapControls('Open menu', 'Settings');
  return services;
};

it.each([
  ['Vibration', { vibrationOn: false }],
  ['Speak step names', { isSpeechEnabled: true }],
  ['Play in silent mode', { canPlayInSilentMode: true }],
  ['Keep the screen awake', { keepAwake: false }],
  ['Next step', { defaultRunControls: { showNext: false } }],
])('stores "%s"', async (switchName, expectedSettings) => {
  const { keyValueStore } = await launchIntoSettings();

  await tapControl(switchName, 'switch');

  expect(keyValueStore.getValue('settings')).toMatchObject(expectedSettings);
});

it('plays a sample at the volume that it stores', async () => {
  const { keyValueStore, soundPlayer } = await launchIntoSettings();

  await applyChange(() => fireEvent(screen.getByLabelText('Volume'), 'slidingComplete', 35));

  expect(soundPlayer.playSound).toHaveBeenCalledWith('stepStart', 0.35);
  expect(keyValueStore.getValue('settings').volume).toBe(0.35);
});

it.each([
  ['dark', '#F7F7F8'],
  ['light', '#111114'],
])('opens in the stored %s theme', async (colorScheme, color) => {
  await launchApp({ storedValues: { settings: { colorScheme } } });

  expect(screen.getByText('No timers yet')).toHaveStyle({ color });
});

it("follows the device's language, in templates too", async () => {
  await launchApp({ region: { languageTag: 'pt-BR' } });

  expect(getControl('Café coado')).toBeOnTheScreen();
});

it('speaks in a language that was chosen after launch', async () => {
  const { speechSynthesizer } = await launchIntoSettings({ settings: { isSpeechEnabled: true } });
  await tapControl('Language');
  await tapControl('Español', 'radio');

  await tapControls('Abrir menú', 'Biblioteca', 'Tabata', 'Iniciar');

  expect(speechSynthesizer.speakText).toHaveBeenCalledWith('Prepárate', {
    languageTag: 'es',
    volume: 0.8,
  });
});

it('backs up timers, sessions and settings in one dated file', async () => {
  const [timer, session] = [buildTimer(), buildSession()];
  const { fileTransfer } = await launchIntoSettings({
    timers: [timer],
    'sessions:2027-01': [session],
    settings: { volume: 0.3 },
  });

  await tapControl('Back up everything');

  const [fileName, text] = fileTransfer.shareJson.mock.lastCall;
  expect(fileName).toBe('rondo-backup-2027-01-09.json');
  expect(JSON.parse(text)).toMatchObject({
    timers: [timer],
    sessions: [session],
    settings: { volume: 0.3 },
  });
});

describe('import', () => {
  const BACKUP_TEXT = buildFileText({
    timers: [buildTimer({ name: 'Sprints' }), buildTimer({ name: 'Plank', items: [] })],
    settings: { accentId: 'mint' },
  });

  const pickFile = async (text) => {
    const { fileTransfer, keyValueStore } = await launchIntoSettings();
    fileTransfer.pickFile.mockResolvedValue(buildPickedFile(text));
    await tapControl('Restore from a file');
    return keyValueStore;
  };

  it('shows what it found before it writes', async () => {
    const keyValueStore = await pickFile(BACKUP_TEXT);

    expect(screen.getByLabelText('New timers: 1')).toBeOnTheScreen();
    expect(keyValueStore.getTexts()).toEqual({});
  });

  it('names an invalid timer and its fault', async () => {
    await pickFile(BACKUP_TEXT);

    expect(screen.getByText('Plank')).toBeOnTheScreen();
    expect(screen.getByText('Add at least one step')).toBeOnTheScreen();
  });

  it('adds the valid timers of a file with a byte-order mark to the Library', async () => {
    await pickFile(`\uFEFF${BACKUP_TEXT}`);

    await tapControl('Import');

    expect(getControl('Start Sprints')).toBeOnTheScreen();
  });

  it("leaves the backup's settings out by default", async () => {
    const keyValueStore = await pickFile(BACKUP_TEXT);

    await tapControl('Import');

    expect(keyValueStore.getValue('settings')).toBeNull();
  });

  it("applies the backup's settings when asked to", async () => {
    const keyValueStore = await pickFile(BACKUP_TEXT);

    await tapControl("Use the backup's settings", 'switch');
    await tapControl('Import');

    expect(keyValueStore.getValue('settings').accentId).toBe('mint');
  });

  it('names the cause for a truncated file', async () => {
    await pickFile(BACKUP_TEXT.slice(0, 100));

    expect(
      screen.getByText('It is cut off, or its JSON is damaged. Nothing was changed.'),
    ).toBeOnTheScreen();
  });
});
