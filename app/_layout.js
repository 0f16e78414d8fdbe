export { CrashScreen as ErrorBoundary } from '../screens/app/CrashScreen';
export { RootLayout as default } from '../screens/app/RootLayout';

/** A link straight to a screen still has the tabs behind it. */
export const unstable_settings = { anchor: '(tabs)' };
