import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { AppText } from '../../../components/AppText';
import { SPACING } from '../../../constants/tokens';
import { MAX_FONT_SCALE } from '../../../constants/typography';
import { useTheme } from '../../../contexts/ThemeContext';

/** The server's SVG has only paths. One from an imported archive could load a remote image. */
const EXTERNAL_REFERENCE = /href/i;

/** A typeset formula that scrolls when it is wider than its parent, or its plain text without SVG. */
export function Formula({ formula, fontSize }) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { text, svg, widthEm, heightEm } = formula;
  const plainText = <AppText variant="mono">{text}</AppText>;
  if (!svg || EXTERNAL_REFERENCE.test(svg)) {
    return plainText;
  }

  const pointsPerEm = fontSize * Math.min(fontScale, MAX_FONT_SCALE);
  return (
    <ScrollView
      horizontal
      persistentScrollbar
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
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
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0 },
  content: { paddingVertical: SPACING.xs },
});
