import { z } from 'zod';
import { MAX_IMAGE_BYTES } from '../shared/limits.js';

/** The bytes FF D8 FF in base64. */
const JPEG_SIGNATURE = '/9j/';

function isWithinSizeLimit(base64) {
  return Buffer.byteLength(base64, 'base64') <= MAX_IMAGE_BYTES;
}

/** Node's decoder skips invalid characters, which leaves fewer bytes than the length implies. */
function isBase64(text) {
  return Buffer.from(text, 'base64').length === Buffer.byteLength(text, 'base64');
}

export const jpegSchema = z
  .string()
  .refine(isWithinSizeLimit, { error: `Expected at most ${MAX_IMAGE_BYTES} bytes`, abort: true })
  .refine((text) => text.startsWith(JPEG_SIGNATURE) && isBase64(text), 'Expected a base64 JPEG');
