import Constants from 'expo-constants';
import { registerDevMenuItems } from 'expo-dev-client';
import { createAuthPersistence, createNativeServices } from '../../services/createNativeServices';
import { loadDevSettings } from '../controlPanel/devSettings';
import { openControlPanel } from '../controlPanel/panelVisibility';
import { createDevConnection } from '../createDevConnection';
import { createDevServices } from '../createDevServices';
import { registerDevApp } from '../registerDevApp';

const connection = createDevConnection('phone', `http://${Constants.expoConfig.hostUri}`);

async function createPhoneServices() {
  const deviceServices = createNativeServices();
  await loadDevSettings(deviceServices.keyValueStorage);
  return createDevServices({ deviceServices, persistence: createAuthPersistence(), connection });
}

registerDevMenuItems([{ name: 'Control panel', callback: openControlPanel, shouldCollapse: true }]);
registerDevApp({
  servicesPromise: createPhoneServices(),
  devServer: connection.devServer,
  hasSampleCamera: false,
});
