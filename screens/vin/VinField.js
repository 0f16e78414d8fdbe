import { getStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, BadgeRow } from '../../components/Badge';
import { Caption } from '../../components/Caption';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { TextButton } from '../../components/TextButton';
import { TextField } from '../../components/TextField';
import { SPACING } from '../../constants/tokens';
import { VIN_LENGTH } from '../../functions/shared/parseVin';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsLargeType } from '../../hooks/useIsLargeType';
import { useToast } from '../../hooks/useToast';

/** `vinInput` is the state from useVinInput. */
export function VinField({ vinInput, autoFocus, onScan }) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { text, characterCount, validVin, errorMessage, changeText, finishEditing } = vinInput;
  const isLargeType = useIsLargeType();
  const counts = { characterCount, totalCount: VIN_LENGTH };
  useAnnouncement(validVin?.checksumValid && t('vehicle.vin.checkDigitValid'));

  async function pasteText() {
    const clipboardText = (await getStringAsync()).trim();
    if (clipboardText === '') {
      showToast(t('vehicle.vin.clipboardEmpty'));
      return;
    }
    changeText(clipboardText);
    finishEditing();
  }

  return (
    <Card style={styles.card}>
      <TextField
        label={t('vehicle.vin.label')}
        placeholder={t('vehicle.vin.placeholder')}
        variant="mono"
        value={text}
        error={errorMessage}
        onChangeText={changeText}
        onBlur={finishEditing}
        autoFocus={autoFocus}
        autoCapitalize="characters"
        multiline={isLargeType}
        submitBehavior="blurAndSubmit"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        enterKeyHint="done"
        trailing={
          <IconButton
            icon="barcode-outline"
            color="accentText"
            label={t('vehicle.vin.scan')}
            onPress={onScan}
          />
        }
        style={styles.input}
      />
      <View style={styles.status}>
        <View aria-live="polite" style={styles.statusText}>
          {validVin?.checksumValid ? (
            <BadgeRow>
              <Badge
                tone="success"
                icon="checkmark-circle"
                label={t('vehicle.vin.checkDigitValid')}
              />
            </BadgeRow>
          ) : (
            <Caption
              text={t(text === '' ? 'vehicle.vin.emptyHint' : 'vehicle.vin.characterCount', counts)}
            />
          )}
        </View>
        <TextButton label={t('vehicle.vin.paste')} onPress={pasteText} />
      </View>
      {validVin?.checksumValid === false && (
        <View style={styles.warning}>
          <Notice icon="warning-outline" message={t('vehicle.vin.checkDigitWarning')} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, padding: SPACING.screen, paddingBottom: SPACING.xs },
  input: { paddingRight: 0 },
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  statusText: { flex: 1 },
  warning: { marginBottom: SPACING.md },
});
