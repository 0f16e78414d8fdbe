import { Pressable, StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';
import { devSettings } from './devSettings';

/** The panel is always dark and shares no component with the app, so that it survives its faults. */
export const panelColors = {
  background: '#0B0D10',
  control: '#232831',
  selected: '#2F6FEB',
  text: '#FFFFFF',
  secondaryText: '#9AA3AF',
};

export function PanelButton({ label, isSelected = false, ...pressableProps }) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        styles.button,
        isSelected && styles.selected,
        pressed && styles.pressed,
      ]}
      {...pressableProps}
    >
      <Text style={styles.buttonLabel}>{label}</Text>
    </Pressable>
  );
}

export function PanelNote({ children }) {
  return (
    <Text selectable aria-live="polite" style={styles.note}>
      {children}
    </Text>
  );
}

export function PanelGroup({ title, role = 'group', children }) {
  return (
    <View style={styles.group}>
      <Text style={styles.title}>{title}</Text>
      <View role={role} aria-label={title} style={styles.controls}>
        {children}
      </View>
    </View>
  );
}

/** Edits the dev setting `name`. `options` is a list of `[value, label]`. */
export function SettingChoice({ title, name, options }) {
  const selectedValue = useStore(devSettings, (settings) => settings[name]);
  return (
    <PanelGroup title={title} role="radiogroup">
      {options.map(([value, label]) => (
        <PanelButton
          key={label}
          role="radio"
          label={label}
          aria-checked={value === selectedValue}
          isSelected={value === selectedValue}
          onPress={() => devSettings.setState({ [name]: value })}
        />
      ))}
    </PanelGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: 8 },
  title: { color: panelColors.secondaryText, fontSize: 13, fontWeight: '600' },
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: {
    minHeight: 44,
    minWidth: 44,
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: 14,
    backgroundColor: panelColors.control,
  },
  selected: { backgroundColor: panelColors.selected },
  pressed: { opacity: 0.7 },
  buttonLabel: { color: panelColors.text, fontSize: 14, fontWeight: '500' },
  note: { width: '100%', color: panelColors.text, fontSize: 14, lineHeight: 20 },
});
