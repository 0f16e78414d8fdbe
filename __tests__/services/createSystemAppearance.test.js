import { Appearance } from 'react-native';
import { createSystemAppearance } from '../../services/createSystemAppearance';

test.each([
  ['system', 'unspecified'],
  ['dark', 'dark'],
])('the appearance %s sets the color scheme %s', (appearance, expectedScheme) => {
  jest.spyOn(Appearance, 'setColorScheme').mockImplementation(() => {});

  createSystemAppearance().setAppearance(appearance);

  expect(Appearance.setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
