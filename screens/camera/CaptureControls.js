import { useIsFocused, useRouter } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenToast } from '../../components/overlays/ScreenToast';
import { Spinner } from '../../components/Spinner';
import { SPACING } from '../../constants/tokens';
import { useHasModal } from '../../hooks/useHasModal';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useToast } from '../../hooks/useToast';
import { CameraButton } from './CameraButton';
import { useCamera } from './CameraContext';
import { CameraHint } from './CameraHint';
import { CameraScrims } from './CameraScrims';
import { CameraTopBar } from './CameraTopBar';
import { CameraUnavailable } from './CameraUnavailable';
import { ModeSwitcher } from './ModeSwitcher';
import { Shutter, SHUTTER_SIZE } from './Shutter';
import { useCaptureActions } from './useCaptureActions';

/**
 * The controls of every camera mode, or the permission and error states in their place.
 *
 * - `onPhoto([uri])` gets the shutter's photo and `onImport(uris)` up to `importLimit` gallery
 *   images. The files are removed when the handler's promise settles. `onShutter()` replaces the
 *   photo. With neither, there is no shutter.
 * - `importTarget` holds the route parameters that restore the open draft after a relaunch.
 * - `limitMessage` refuses the shutter and the import with that text.
 * - `onBusyChange(isBusy)` brackets a capture or an import, the open picker included.
 * - `confirmLeave()` is asked before closing and before a mode change.
 * - `backdrop` covers the whole preview, `guide` the area between the bars; `children` stand above
 *   the hint, `hintLeading` before it, `trailing` beside the shutter, and `fallbackActions` in the
 *   states without a camera.
 */
export function CaptureControls({
  hint,
  hintLeading,
  shutterLabel,
  shutterIcon,
  onPhoto,
  onShutter,
  onImport,
  onBusyChange,
  importLimit = 1,
  importTarget,
  limitMessage,
  confirmLeave,
  isModeLocked,
  backdrop,
  guide,
  trailing,
  fallbackActions,
  children,
}) {
  const { t } = useTranslation();
  const { mode, permission, hasError, isReady } = useCamera();
  const { showToast } = useToast();
  const router = useRouter();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { isBusy, pressShutter, importImages } = useCaptureActions({
    onPhoto,
    onShutter,
    onImport,
    onBusyChange,
    importLimit,
    importTarget,
  });
  // An import stays busy behind its dialog, but then it waits for the user.
  const hasModal = useHasModal();
  const isSpinnerShown = isBusy && !hasModal;
  useLeaveGuard(confirmLeave);

  const showLimit = () => showToast(limitMessage);
  const handleImport = limitMessage ? showLimit : importImages;

  async function selectMode(nextMode) {
    if (!isBusy && (!confirmLeave || (await confirmLeave()))) {
      router.setParams({ mode: nextMode, scanId: undefined, draftId: undefined });
    }
  }

  if (permission === null) {
    return null;
  }
  if (permission !== 'granted' || hasError) {
    return (
      <CameraUnavailable isImporting={isSpinnerShown} onImport={handleImport}>
        {fallbackActions}
      </CameraUnavailable>
    );
  }

  const hasShutter = Boolean(onPhoto ?? onShutter);
  return (
    <View style={[styles.fill, { paddingTop: insets.top }]}>
      {isFocused && <StatusBar style="light" />}
      {backdrop}
      <CameraScrims />
      <CameraTopBar />
      <View style={styles.fill}>
        {guide}
        <ScreenToast position={{ top: SPACING.sm }} />
      </View>
      <View style={[styles.bottom, { paddingBottom: insets.bottom + SPACING.screen }]}>
        {children}
        {Boolean(hint) && <CameraHint text={hint} leading={hintLeading} />}
        {!isModeLocked && <ModeSwitcher mode={mode} onSelect={selectMode} />}
        <View style={styles.actions}>
          <View style={styles.side}>
            <CameraButton
              icon="images-outline"
              label={t('camera.choosePhoto')}
              onPress={handleImport}
            />
          </View>
          {hasShutter && (
            <Shutter
              label={shutterLabel}
              icon={shutterIcon}
              isBusy={isSpinnerShown}
              disabled={!isReady}
              onPress={limitMessage ? showLimit : pressShutter}
            />
          )}
          {!hasShutter && isSpinnerShown && <Spinner color="onFill" size="large" />}
          <View style={hasShutter ? styles.side : styles.wideSide}>{trailing}</View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, pointerEvents: 'box-none' },
  bottom: {
    alignItems: 'center',
    gap: SPACING.md,
    paddingTop: SPACING.md,
    pointerEvents: 'box-none',
  },
  actions: {
    alignSelf: 'stretch',
    minHeight: SHUTTER_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  side: { width: '38%', flexShrink: 1, alignItems: 'center' },
  wideSide: { minWidth: '38%', alignItems: 'center', paddingHorizontal: SPACING.screen },
});
