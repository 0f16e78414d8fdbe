import { render, screen } from '@testing-library/react-native';
import { AppText } from '../../components/AppText';

test('makes a text with aria-live a live region on Android', () => {
  render(<AppText aria-live="polite">Saved</AppText>);

  expect(screen.getByText('Saved')).toHaveProp('accessibilityLiveRegion', 'polite');
});
