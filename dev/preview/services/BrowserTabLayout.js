import Ionicons from '@expo/vector-icons/Ionicons';
import { Tabs } from 'expo-router/js-tabs';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { FONTS } from '../../../constants/typography';

const MIN_BOTTOM_PADDING = 6;

function TabButton({ tab, isSelected, colors, onPress }) {
  return (
    <Pressable
      role="tab"
      aria-label={tab.title}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.pill, isSelected && { backgroundColor: colors.accentTint }]}>
        <Ionicons
          aria-hidden
          name={isSelected ? tab.icon : `${tab.icon}-outline`}
          size={22}
          color={isSelected ? colors.accentText : colors.secondaryText}
        />
      </View>
      <Text
        allowFontScaling={false}
        style={[styles.label, { color: isSelected ? colors.text : colors.secondaryText }]}
      >
        {tab.title}
      </Text>
    </Pressable>
  );
}

/** Native tabs do not work in a browser. This bar has the look of Android's. */
export function BrowserTabLayout({ tabs, colors }) {
  function renderTabBar({ state, navigation, insets }) {
    const barStyle = {
      backgroundColor: colors.card,
      borderTopColor: colors.border,
      paddingBottom: Math.max(insets.bottom - 10, MIN_BOTTOM_PADDING),
    };
    return (
      <View role="tablist" style={[styles.bar, barStyle]}>
        {tabs.map((tab) => (
          <TabButton
            key={tab.name}
            tab={tab}
            colors={colors}
            isSelected={tab.name === state.routes[state.index].name}
            onPress={() => navigation.navigate(tab.name)}
          />
        ))}
      </View>
    );
  }

  return (
    <Tabs
      // Otherwise the unselected tabs stay in the page, where the keyboard can reach them.
      detachInactiveScreens
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.background } }}
    >
      {tabs.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: 3, paddingTop: 8, paddingBottom: 2 },
  pill: { width: 60, height: 30, borderRadius: 15, alignItems: 'center', justifyContent: 'center' },
  label: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 16 },
});
