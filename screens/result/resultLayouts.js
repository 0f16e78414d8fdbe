import { BarcodeResult } from './barcode/BarcodeResult';
import { ColorResult } from './color/ColorResult';
import { DocumentResult } from './document/DocumentResult';
import { FoodResult } from './food/FoodResult';
import { MathResult } from './math/MathResult';
import { NatureResult } from './nature/NatureResult';
import { OcrResult } from './ocr/OcrResult';
import { ProductResult } from './product/ProductResult';
import { StudyResult } from './study/StudyResult';
import { VehicleResult } from './vehicle/VehicleResult';

/** Each takes `{ scan }` and renders the children of the Result screen's scroll view. */
export const RESULT_LAYOUTS = {
  barcode: BarcodeResult,
  color: ColorResult,
  document: DocumentResult,
  food: FoodResult,
  math: MathResult,
  nature: NatureResult,
  ocr: OcrResult,
  product: ProductResult,
  study: StudyResult,
  vehicle: VehicleResult,
};
