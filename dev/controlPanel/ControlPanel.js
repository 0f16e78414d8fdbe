import { Modal, ScrollView, StyleSheet, Text, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { BackendControls } from './BackendControls';
import { DEFAULT_DEV_SETTINGS, devSettings } from './devSettings';
import { PanelButton, panelColors, SettingChoice } from './panelParts';
import { closeControlPanel, panelVisibility } from './panelVisibility';
import { CAMERA_SAMPLE_CHOICE, FAULT_CHOICES, GALLERY_SAMPLE_CHOICE } from './settingChoices';

const TITLE = 'Control panel';

export function ControlPanel({ services, devServer, hasSampleCamera }) {
  const isOpen = useStore(panelVisibility, (state) => state.isOpen);
  if (!isOpen) {
    return null;
  }

  return (
    <Modal aria-label={TITLE} onRequestClose={closeControlPanel}>
      <SafeAreaProvider>
        <SafeAreaView style={styles.panel}>
          <View style={styles.header}>
            <Text role="heading" style={styles.title}>
              {TITLE}
            </Text>
            <PanelButton
              label="Defaults"
              onPress={() => devSettings.setState(DEFAULT_DEV_SETTINGS)}
            />
            <PanelButton label="Done" isSelected onPress={closeControlPanel} />
          </View>
          <ScrollView contentContainerStyle={styles.content}>
            <BackendControls services={services} devServer={devServer} />
            {FAULT_CHOICES.map((choice) => (
              <SettingChoice key={choice.name} {...choice} />
            ))}
            {hasSampleCamera && <SettingChoice {...CAMERA_SAMPLE_CHOICE} />}
            <SettingChoice {...GALLERY_SAMPLE_CHOICE} />
          </ScrollView>
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, backgroundColor: panelColors.background },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8, padding: 16 },
  title: { flexGrow: 1, color: panelColors.text, fontSize: 20, fontWeight: '700' },
  content: { gap: 20, padding: 16, paddingTop: 4 },
});
