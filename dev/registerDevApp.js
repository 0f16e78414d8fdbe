import { registerRootComponent } from 'expo';
import { useEffect, useState } from 'react';
import { AppRoot } from '../AppRoot';
import { ControlPanel } from './controlPanel/ControlPanel';

/** Renders the app and the control panel once `servicesPromise` resolves. */
export function registerDevApp({ servicesPromise, devServer, hasSampleCamera }) {
  function DevApp() {
    const [services, setServices] = useState(null);

    useEffect(() => {
      servicesPromise.then(setServices);
    }, []);

    if (!services) {
      return null;
    }
    return (
      <>
        <AppRoot services={services} />
        <ControlPanel services={services} devServer={devServer} hasSampleCamera={hasSampleCamera} />
      </>
    );
  }

  registerRootComponent(DevApp);
}
