import { useLocalSearchParams } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { DARK_COLORS } from '../../constants/colors';
import { MODE_IDS } from '../../constants/modes';
import { useServices } from '../../contexts/ServicesContext';
import { ThemeProvider } from '../../contexts/ThemeContext';
import { BarcodeCapture } from './barcode/BarcodeCapture';
import { CameraContext } from './CameraContext';
import { ColorCapture } from './color/ColorCapture';
import { DocumentCapture } from './document/DocumentCapture';
import { PhotoCapture } from './photo/PhotoCapture';
import { useCameraSession } from './useCameraSession';
import { VehicleCapture } from './vehicle/VehicleCapture';

const OVERLAYS = {
  barcode: BarcodeCapture,
  color: ColorCapture,
  document: DocumentCapture,
  vehicle: VehicleCapture,
};

/** One Camera stays mounted across mode changes; the mode decides only the overlay above it. */
export function CameraScreen() {
  const { Camera } = useServices();
  const params = useLocalSearchParams();
  const mode = MODE_IDS.includes(params.mode) ? params.mode : MODE_IDS[0];
  const { camera, cameraProps } = useCameraSession(mode);
  const Overlay = OVERLAYS[mode] ?? PhotoCapture;

  return (
    <ThemeProvider scheme="dark">
      <CameraContext value={camera}>
        <View style={styles.screen}>
          {cameraProps && <Camera {...cameraProps} style={StyleSheet.absoluteFill} />}
          <Overlay key={mode} />
        </View>
      </CameraContext>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: DARK_COLORS.cameraBackground },
});
