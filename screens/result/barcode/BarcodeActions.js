import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionTile, ActionTileRow } from '../../../components/ActionTile';
import { Button } from '../../../components/Button';
import { SPACING } from '../../../constants/tokens';
import { useDialogs } from '../../../hooks/useDialogs';
import { useOpenLink } from '../../../components/links/useOpenLink';
import { useShare } from '../../../hooks/useShare';
import { maskWifiPassword } from '../../../utils/barcode/maskWifiPassword';
import { createWebSearchUrl } from '../../../utils/links/createWebSearchUrl';
import { SymbolSheet } from './SymbolSheet';
import { usePrimaryActions } from './usePrimaryActions';

export function BarcodeActions({ scan, description }) {
  const { t } = useTranslation();
  const { showModal } = useDialogs();
  const { copyText, shareText } = useShare();
  const openLink = useOpenLink();
  const { payload, kind, title } = description;
  const { primaryAction, secondaryAction } = usePrimaryActions(scan, payload);
  const { rawValue } = scan.result;

  // A search leaves the phone, so it holds neither a password nor a contact's details.
  const searchQuery = kind === 'plain' ? maskWifiPassword(rawValue) : title;

  function showSymbol() {
    return showModal((close) => (
      <SymbolSheet barcode={scan.result} title={title} onClose={close} />
    ));
  }

  return (
    <View style={styles.actions}>
      <Button {...primaryAction} />
      {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
      <ActionTileRow>
        {kind !== 'plain' && (
          <ActionTile
            icon="copy-outline"
            label={t('common.copy')}
            onPress={() => copyText(rawValue)}
          />
        )}
        <ActionTile
          icon="search-outline"
          label={t('barcode.actions.search')}
          onPress={() => openLink(createWebSearchUrl(searchQuery))}
        />
        <ActionTile
          icon="share-outline"
          label={t('common.share')}
          onPress={() => shareText(rawValue)}
        />
        <ActionTile icon="qr-code-outline" label={t('barcode.actions.show')} onPress={showSymbol} />
      </ActionTileRow>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.sm, marginTop: SPACING.xs },
});
