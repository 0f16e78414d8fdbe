import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { PaletteThumbnail } from '../../../components/color/PaletteStrip';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { useStores } from '../../../contexts/StoresContext';
import { hasColor } from '../../../stores/palettes/createColorActions';
import { getPaletteSummary } from '../../../utils/color/getPaletteSummary';

/** Links to the palettes that hold `hex`, if there are any. */
export function ContainingPalettes({ hex }) {
  const { t } = useTranslation();
  const router = useRouter();
  const allPalettes = useStore(useStores().palettes, (state) => state.palettes);
  const palettes = allPalettes.filter((palette) => hasColor(palette, hex));
  if (palettes.length === 0) {
    return null;
  }
  return (
    <Section title={t('color.result.inPalettes')}>
      <ListGroup>
        {palettes.map((palette) => (
          <ListRow
            key={palette.id}
            title={palette.name}
            subtitle={getPaletteSummary(palette, t)}
            leading={<PaletteThumbnail palette={palette} />}
            onPress={() => router.navigate(`/palettes/${palette.id}`)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
