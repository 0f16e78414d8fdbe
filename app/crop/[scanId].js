export { CropScreen as default } from '../../screens/crop/CropScreen';
