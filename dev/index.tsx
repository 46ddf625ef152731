import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { Platform } from 'react-native';

import { App } from '@/App';
import { createDeviceServices } from '@/services/createDeviceServices';

import { adaptServicesForBrowser } from './browser/adaptServicesForBrowser';
import { fakeDraftClient } from './drafts/fakeDraftClient';

void SplashScreen.preventAutoHideAsync();

const deviceServices = createDeviceServices();
const devServices = {
  ...deviceServices,
  draftClient: deviceServices.draftClient ?? fakeDraftClient,
};
const services = Platform.OS === 'web' ? adaptServicesForBrowser(devServices) : devServices;

registerRootComponent(() => <App services={services} />);
