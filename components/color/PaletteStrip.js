import { StyleSheet, View } from 'react-native';
import { Icon } from '../Icon';
import { Swatch } from './Swatch';

const MAX_STRIPE_COUNT = 16;
const MAX_THUMBNAIL_STRIPE_COUNT = 4;

/** The first colors of `palette`, side by side. */
export function PaletteStrip({ palette, maxStripeCount = MAX_STRIPE_COUNT, style }) {
  const colors = palette.colors.slice(0, maxStripeCount);
  return (
    <Swatch style={[styles.strip, style]}>
      {colors.length === 0 && <Icon name="color-palette-outline" color="secondaryText" />}
      {colors.map(({ hex }) => (
        <View key={hex} style={[styles.stripe, { backgroundColor: hex }]} />
      ))}
    </Swatch>
  );
}

/** A square strip for the start of a list row. */
export function PaletteThumbnail({ palette }) {
  return <PaletteStrip palette={palette} maxStripeCount={MAX_THUMBNAIL_STRIPE_COUNT} />;
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', overflow: 'hidden' },
  stripe: { flex: 1, alignSelf: 'stretch' },
});
