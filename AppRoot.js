import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { AppProviders } from './contexts/AppProviders';

const routeContext = require.context('./app', true, /\.js$/);

// The root layout hides the splash once the fonts and the latest scans are loaded.
preventAutoHideAsync();

export function AppRoot({ services }) {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
