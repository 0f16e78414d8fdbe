import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { ListGroup } from '../../../components/ListGroup';
import { LIST_ROW_STYLE } from '../../../components/ListRow';
import { Title } from '../../../components/Title';
import { Touchable } from '../../../components/Touchable';
import { RADII, SPACING } from '../../../constants/tokens';
import { useShare } from '../../../hooks/useShare';
import { listColorCodes } from '../../../utils/color/colorSample';
import { getTextColor } from '../../../utils/color/contrast';
import { getColorName } from '../../../utils/color/getColorName';

function CodeRow({ notation, code }) {
  const { t } = useTranslation();
  const { copyText } = useShare();
  return (
    <Touchable
      aria-label={t('color.result.copyCode', { notation, code })}
      onPress={() => copyText(code)}
      style={LIST_ROW_STYLE}
    >
      <View style={styles.texts}>
        <AppText variant="section" color="secondaryText" style={styles.notation}>
          {notation}
        </AppText>
        <AppText variant="mono" style={styles.code}>
          {code}
        </AppText>
      </View>
      <Icon name="copy-outline" size={18} color="secondaryText" />
    </Touchable>
  );
}

/** The swatch with its nearest name, above the codes. A tap on a code copies it. */
export function ColorCard({ sample }) {
  const { t } = useTranslation();
  const textStyle = { color: getTextColor(sample.hex) };
  return (
    <ListGroup style={styles.card}>
      <View style={[styles.swatch, { backgroundColor: sample.hex }]}>
        <AppText variant="section" style={textStyle}>
          {t('color.result.nearestName')}
        </AppText>
        <Title variant="tabTitle" selectable style={textStyle}>
          {getColorName(sample.hex, t)}
        </Title>
      </View>
      {listColorCodes(sample).map(({ notation, code }) => (
        <CodeRow key={notation} notation={notation} code={code} />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card },
  swatch: { minHeight: 188, justifyContent: 'flex-end', padding: SPACING.screen },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  notation: { minWidth: 34 },
  code: { flexShrink: 1, fontSize: 15 },
});
