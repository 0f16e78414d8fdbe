import Ionicons from '@expo/vector-icons/Ionicons';
import { NativeTabs } from 'expo-router/unstable-native-tabs';

const { Trigger } = NativeTabs;

/** The system's tab bar. iOS draws `sfSymbol`, Android draws the Ionicons glyph `icon`. */
export function TabLayout({ tabs, colors }) {
  return (
    <NativeTabs
      backgroundColor={colors.card}
      indicatorColor={colors.accentTint}
      iconColor={{ default: colors.secondaryText, selected: colors.accentText }}
      labelStyle={{ default: { color: colors.secondaryText }, selected: { color: colors.text } }}
      labelVisibilityMode="labeled"
    >
      {tabs.map(({ name, title, icon, sfSymbol }) => (
        <Trigger key={name} name={name}>
          <Trigger.Label>{title}</Trigger.Label>
          <Trigger.Icon
            sf={{ default: sfSymbol, selected: `${sfSymbol}.fill` }}
            src={{
              default: <Trigger.VectorIcon family={Ionicons} name={`${icon}-outline`} />,
              selected: <Trigger.VectorIcon family={Ionicons} name={icon} />,
            }}
          />
        </Trigger>
      ))}
    </NativeTabs>
  );
}
