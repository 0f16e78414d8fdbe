import { act, screen } from 'expo-router/testing-library';
import { Text } from 'react-native';
import { createFakeServices } from '../support/createFakeServices';
import { advanceTimers, renderApp } from '../support/renderApp';
import { seedScan } from '../support/seedScan';
import { pressButton } from '../support/userActions';

function createServicesWithAds() {
  return createFakeServices({ AdBanner: jest.fn(() => <Text>Test ad</Text>) });
}

function queryMountedBanner() {
  return screen.queryByText('Test ad', { includeHiddenElements: true });
}

test('shows the banner on Home for the free plan', async () => {
  await renderApp({ services: createServicesWithAds() });

  expect(screen.getByText('Test ad')).toBeOnTheScreen();
});

test('renders nothing without an ad service', async () => {
  await renderApp();

  expect(screen.queryByRole('button', { name: 'Remove ads' })).toBeNull();
});

test('never renders the banner for Premium', async () => {
  const services = createServicesWithAds();
  services.backend.server.signIn({ plan: 'premium' });

  await renderApp({ services });

  expect(services.AdBanner).not.toHaveBeenCalled();
});

test('never renders the banner while the plan is unknown', async () => {
  const services = createServicesWithAds();
  services.connectivity.setOnline(false);

  await renderApp({ services });

  expect(services.AdBanner).not.toHaveBeenCalled();
});

test('unmounts the banner under Camera', async () => {
  await renderApp({ services: createServicesWithAds() });

  await pressButton('Food');

  expect(queryMountedBanner()).toBeNull();
});

test('unmounts the banner during an analysis', async () => {
  const services = createServicesWithAds();
  services.backend.server.runModel.mockReturnValue(new Promise(() => {}));
  const scan = await seedScan(services);
  const { stores } = await renderApp({ services });

  act(() => void stores.analysis.startAnalysis(scan.id));
  await advanceTimers();

  expect(queryMountedBanner()).toBeNull();
});
