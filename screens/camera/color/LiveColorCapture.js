import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { SPACING } from '../../../constants/tokens';
import { useIsLargeType } from '../../../hooks/useIsLargeType';
import { CameraButton } from '../CameraButton';
import { CaptureControls } from '../CaptureControls';
import { Crosshair } from './Crosshair';
import { LiveReadout } from './LiveReadout';
import { useLiveColor } from './useLiveColor';

const CROSSHAIR_SIZE = 72;

export function LiveColorCapture({ isModeLocked, onImport, onSave }) {
  const { t } = useTranslation();
  const router = useRouter();
  const isLargeType = useIsLargeType();
  const [isBusy, setIsBusy] = useState(false);
  const { status, sample, toggleFreeze, readSample } = useLiveColor({ isPaused: isBusy });
  const isFrozen = status === 'frozen';
  const palettesButtonProps = {
    label: t('color.palettes.title'),
    onPress: () => router.navigate('/palettes'),
  };

  // Spans the whole preview, not the area between the bars, whose center is not the sampled one.
  const backdrop = (
    <Pressable
      testID="color-preview"
      aria-hidden
      tabIndex={-1}
      onPress={toggleFreeze}
      style={styles.preview}
    >
      <Crosshair hex={sample?.hex} size={CROSSHAIR_SIZE} isFrozen={isFrozen} />
    </Pressable>
  );

  // Under large type the readout stands at the top, since it would otherwise cover the crosshair.
  const readout = <LiveReadout status={status} sample={sample} onPress={toggleFreeze} />;

  return (
    <CaptureControls
      backdrop={backdrop}
      guide={isLargeType && <View style={styles.topReadout}>{readout}</View>}
      shutterLabel={t('color.capture.save')}
      shutterIcon={isFrozen ? 'checkmark' : undefined}
      onShutter={async () => onSave(sample ?? (await readSample()))}
      onImport={([uri]) => onImport(uri)}
      onBusyChange={setIsBusy}
      isModeLocked={isModeLocked}
      trailing={<CameraButton icon="albums-outline" {...palettesButtonProps} />}
      fallbackActions={<Button variant="plain" {...palettesButtonProps} />}
    >
      {!isLargeType && readout}
    </CaptureControls>
  );
}

const styles = StyleSheet.create({
  preview: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  topReadout: { alignItems: 'center', paddingTop: SPACING.sm, pointerEvents: 'box-none' },
});
