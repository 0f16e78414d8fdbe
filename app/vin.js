export { VinScreen as default } from '../screens/vin/VinScreen';
