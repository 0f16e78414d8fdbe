import { registerRootComponent } from 'expo';
import { AppRoot } from './AppRoot';
import { createDeviceServices } from './services/createDeviceServices';

const services = createDeviceServices();

function ReleaseApp() {
  return <AppRoot services={services} />;
}

registerRootComponent(ReleaseApp);
