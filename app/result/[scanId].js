export { ResultScreen as default } from '../../screens/result/ResultScreen';
