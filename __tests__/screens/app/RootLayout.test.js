import { screen, userEvent, within } from 'expo-router/testing-library';
import { Keyboard } from 'react-native';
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

describe('opening a sheet', () => {
  async function openAppearanceSheet() {
    await renderApp({ url: '/account' });
    await userEvent.press(screen.getByRole('button', { name: /Appearance/ }));
  }

  afterEach(() => jest.restoreAllMocks());

  test('dismisses the keyboard', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await openAppearanceSheet();

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test('hides the screen behind it from TalkBack', async () => {
    await openAppearanceSheet();

    const [background] = screen.UNSAFE_getAllByProps({
      importantForAccessibility: 'no-hide-descendants',
    });

    expect(
      within(background).getByText('Your scans', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });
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
