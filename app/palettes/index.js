export { PalettesScreen as default } from '../../screens/palettes/PalettesScreen';
