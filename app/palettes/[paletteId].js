export { PaletteScreen as default } from '../../screens/palettes/PaletteScreen';
