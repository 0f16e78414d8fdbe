export { PdfScreen as default } from '../../screens/pdf/PdfScreen';
