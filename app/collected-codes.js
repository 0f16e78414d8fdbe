export { CollectedCodesScreen as default } from '../screens/collectedCodes/CollectedCodesScreen';
