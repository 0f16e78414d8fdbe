import { renderRouter, screen } from 'expo-router/testing-library';
import { Text } from 'react-native';
import { LIGHT_COLORS } from '../../constants/colors';
import { TabLayout } from '../../services/TabLayout';

const TABS = [
  { name: 'index', title: 'Home', icon: 'grid', sfSymbol: 'square.grid.2x2' },
  { name: 'history', title: 'History', icon: 'time', sfSymbol: 'clock' },
];

function renderTabs() {
  renderRouter({
    _layout: () => <TabLayout tabs={TABS} colors={LIGHT_COLORS} />,
    index: () => <Text>Home screen</Text>,
    history: () => <Text>History screen</Text>,
  });
}

test('shows the screen of the first tab', () => {
  renderTabs();

  expect(screen.getByText('Home screen')).toBeOnTheScreen();
});

test('gives the native bar a title and both symbols for each tab', () => {
  renderTabs();

  const nativeTab = screen.root.find(
    (node) => typeof node.type === 'string' && node.props.title === 'History',
  );
  expect(nativeTab.props).toMatchObject({
    iconResourceName: 'clock',
    selectedIconResourceName: 'clock.fill',
  });
});
