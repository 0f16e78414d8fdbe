import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { AppText } from '../../../components/AppText';
import { SPACING } from '../../../constants/tokens';
import { MAX_FONT_SCALE } from '../../../constants/typography';
import { useTheme } from '../../../contexts/ThemeContext';

const MIN_FONT_SIZE = 16;
/** The server's SVG has only paths. One from an imported archive could load a remote image. */
const EXTERNAL_REFERENCE = /href/i;

/**
 * A typeset formula, or its plain text when it has no SVG. A wide one shrinks to MIN_FONT_SIZE and
 * then scrolls, with a hint, since a clipped formula reads as a different one.
 */
export function Formula({ formula, fontSize }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const [availableWidth, setAvailableWidth] = useState(Infinity);
  const { text, svg, widthEm, heightEm } = formula;
  const plainText = <AppText variant="mono">{text}</AppText>;
  if (!svg || EXTERNAL_REFERENCE.test(svg)) {
    return plainText;
  }

  const fittingFontSize = availableWidth / widthEm / fontScale;
  const isOverflowing = fittingFontSize < MIN_FONT_SIZE;
  const pointsPerEm = fontScale * Math.max(MIN_FONT_SIZE, Math.min(fontSize, fittingFontSize));

  return (
    <View onLayout={({ nativeEvent }) => setAvailableWidth(nativeEvent.layout.width)}>
      <ScrollView horizontal scrollEnabled={isOverflowing} contentContainerStyle={styles.content}>
        <View accessible role="img" aria-label={text}>
          <SvgXml
            xml={svg}
            width={widthEm * pointsPerEm}
            height={heightEm * pointsPerEm}
            color={colors.text}
            fallback={plainText}
          />
        </View>
      </ScrollView>
      {isOverflowing && (
        <AppText aria-hidden variant="caption" color="secondaryText" style={styles.hint}>
          {t('math.scrollHint')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: SPACING.xs },
  hint: { textAlign: 'right' },
});
