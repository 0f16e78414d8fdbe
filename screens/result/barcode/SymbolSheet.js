import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AppText } from '../../../components/AppText';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/overlays/Sheet';
import { RADII, SPACING } from '../../../constants/tokens';
import { useTheme } from '../../../contexts/ThemeContext';
import { getFormatLabel } from '../../../utils/barcode/barcodeFormats';
import { encodeSymbol } from '../../../utils/barcode/encodeSymbol';

/** Dark on white in both appearances, since many scanners cannot read an inverted code. */
function SymbolImage({ symbol, label, caption }) {
  const { colors } = useTheme();
  const isLinear = symbol.format !== 'qr';
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[
        styles.paper,
        isLinear && styles.linearPaper,
        { backgroundColor: colors.paper, borderColor: colors.border },
      ]}
    >
      <View style={isLinear ? styles.linear : styles.matrix}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${symbol.width} ${symbol.height}`}
          preserveAspectRatio="none"
        >
          <Path d={symbol.path} fill={colors.ink} />
        </Svg>
      </View>
      {isLinear && (
        <AppText variant="mono" color="ink" isCentered>
          {caption}
        </AppText>
      )}
    </View>
  );
}

export function SymbolSheet({ barcode, title, onClose }) {
  const { t } = useTranslation();
  const symbol = useMemo(() => encodeSymbol(barcode), [barcode]);
  const format = getFormatLabel(barcode, t);
  const hintKey =
    symbol?.format === barcode.format ? 'barcode.symbol.hint' : 'barcode.symbol.redrawn';

  return (
    <Sheet title={title} onDismiss={onClose}>
      <ScrollView contentContainerStyle={styles.content}>
        {symbol ? (
          <>
            <SymbolImage
              symbol={symbol}
              label={t('barcode.symbol.label', { format })}
              caption={title}
            />
            <AppText variant="footnote" color="secondaryText" isCentered>
              {t(hintKey, { format })}
            </AppText>
          </>
        ) : (
          <Notice message={t('barcode.symbol.tooLong')} />
        )}
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.screen, paddingTop: SPACING.sm },
  paper: { padding: SPACING.xs, borderRadius: RADII.group, borderWidth: 1 },
  linearPaper: { gap: SPACING.sm, paddingTop: 40, paddingBottom: SPACING.lg },
  matrix: { aspectRatio: 1 },
  linear: { aspectRatio: 2.2 },
});
