import { withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

const SIZE_PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';

/** Sets the size limit of AsyncStorage's Android database. The default is 6 MB. */
const withAsyncStorageSize: ConfigPlugin<{ maxSizeMb: number }> = (config, { maxSizeMb }) =>
  withGradleProperties(config, (modConfig) => {
    const otherItems = modConfig.modResults.filter(
      (item) => item.type !== 'property' || item.key !== SIZE_PROPERTY_KEY,
    );
    modConfig.modResults = [
      ...otherItems,
      { type: 'property', key: SIZE_PROPERTY_KEY, value: String(maxSizeMb) },
    ];
    return modConfig;
  });

export default withAsyncStorageSize;
