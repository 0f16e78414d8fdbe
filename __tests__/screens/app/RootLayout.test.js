import { screen, userEvent } from 'expo-router/testing-library';
import { createFakeServices } from '../../support/createFakeServices';
import { renderApp } from '../../support/renderApp';

test('leads from an unknown route to Home', async () => {
  await renderApp({ url: '/no/such/page' });

  await userEvent.press(screen.getByRole('button', { name: 'Go to Home' }));

  expect(screen).toHavePathname('/');
});

test('follows the language of the phone', async () => {
  await renderApp({ services: createFakeServices({ getDeviceLanguages: () => ['es'] }) });

  expect(screen.getByRole('heading', { name: 'Recientes' })).toBeOnTheScreen();
});

describe('a screen that throws', () => {
  const renderError = new Error('Render failed');
  let TabLayout;
  let services;

  beforeEach(async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    TabLayout = jest.fn(() => {
      throw renderError;
    });
    services = createFakeServices({ TabLayout });
    await renderApp({ services });
  });

  afterEach(() => jest.restoreAllMocks());

  test('is reported', () => {
    expect(services.crashReporter.reportError).toHaveBeenCalledWith(renderError);
  });

  test('renders again on Retry', async () => {
    TabLayout.mockImplementation(createFakeServices().TabLayout);

    await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findByRole('heading', { name: 'Kenlet' })).toBeOnTheScreen();
  });
});
