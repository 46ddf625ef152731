// Replaces expo-localization.

const DEFAULT_REGION = { languageTag: 'en-US', firstWeekday: 1 };
let region = DEFAULT_REGION;

export const setDeviceRegion = (overrides = {}) => {
  region = { ...DEFAULT_REGION, ...overrides };
};

export const useLocales = () => [
  { languageTag: region.languageTag, languageCode: region.languageTag.split('-')[0] },
];

export const getCalendars = () => [{ firstWeekday: region.firstWeekday, uses24hourClock: true }];

export const useCalendars = getCalendars;
