import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Touchable } from '../../components/Touchable';
import { MODES } from '../../constants/modes';
import { RADII, SIZES, SPACING } from '../../constants/tokens';
import { useTheme } from '../../contexts/ThemeContext';

const PAPER_LINE_WIDTHS = ['100%', '84%', '100%', '92%', '58%', '100%', '88%', '100%', '46%'];

function Tile({ style, ...touchableProps }) {
  const { colors } = useTheme();
  return (
    <Touchable
      style={[styles.tile, { backgroundColor: colors.card, borderColor: colors.border }, style]}
      {...touchableProps}
    />
  );
}

function TileCaption({ mode, titleColor, subtitleColor }) {
  const { t } = useTranslation();
  return (
    <View>
      <AppText variant="header" color={titleColor}>
        {t(`home.tiles.${mode}.title`)}
      </AppText>
      <AppText variant="caption" color={subtitleColor}>
        {t(`home.tiles.${mode}.subtitle`)}
      </AppText>
    </View>
  );
}

export function DocumentTile({ onPress, style }) {
  const { colors } = useTheme();
  return (
    <Tile
      onPress={onPress}
      style={[
        styles.largeTile,
        { backgroundColor: colors.accentDeep, borderColor: colors.accentDeep },
        style,
      ]}
    >
      <LinearGradient
        colors={[colors.accent, colors.accentDeep]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <View style={[styles.paper, { backgroundColor: colors.paper }]}>
        {PAPER_LINE_WIDTHS.map((width, index) => (
          <View
            key={index}
            style={[styles.paperLine, { width, backgroundColor: colors.paperLine }]}
          />
        ))}
      </View>
      <View style={styles.documentIcon}>
        <Icon name={MODES.document.icon} size={28} color="onFill" />
      </View>
      <TileCaption mode="document" titleColor="onFill" subtitleColor="onFill" />
    </Tile>
  );
}

export function BarcodeTile({ onPress, style }) {
  return (
    <Tile onPress={onPress} style={[styles.largeTile, style]}>
      <IconTile icon={MODES.barcode.icon} />
      <TileCaption mode="barcode" titleColor="text" subtitleColor="secondaryText" />
    </Tile>
  );
}

export function ToolTile({ mode, onPress, style }) {
  const { t } = useTranslation();
  return (
    <Tile onPress={onPress} style={[styles.smallTile, style]}>
      <IconTile icon={MODES[mode].icon} tone={MODES[mode].tone} />
      <AppText variant="section" numberOfLines={1} adjustsFontSizeToFit>
        {t(`modes.${mode}.name`)}
      </AppText>
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: { borderWidth: 1 },
  largeTile: {
    gap: SPACING.card,
    padding: 14,
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
  smallTile: {
    alignItems: 'center',
    gap: 6,
    paddingTop: SPACING.md,
    paddingBottom: 10,
    borderRadius: RADII.group,
  },
  documentIcon: { height: SIZES.touchTarget, justifyContent: 'center' },
  paper: {
    position: 'absolute',
    top: -14,
    right: SPACING.md,
    width: 62,
    gap: 4.5,
    padding: SPACING.sm,
    paddingBottom: 18,
    borderRadius: 5,
    transform: [{ rotate: '12deg' }],
  },
  paperLine: { height: 2, borderRadius: 1 },
});
