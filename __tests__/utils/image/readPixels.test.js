import { ErrorCode } from '../../../functions/shared/errorCodes.js';
import { decodePixels, readPixels } from '../../../utils/image/readPixels.js';
import { decodeImage } from '../../../utils/image/skiaImage.js';
import { createDocumentPhoto } from '../../support/documentPhotos.js';

const { bytes } = createDocumentPhoto({ deskColor: '#ff0000' });

test('decodePixels scales to longSidePx', () => {
  expect(decodePixels(bytes, { longSidePx: 200 })).toMatchObject({ width: 150, height: 200 });
});

test('decodePixels rejects bytes that are no image', () => {
  expect(() => decodePixels(Uint8Array.of(1, 2, 3))).toThrow(
    expect.objectContaining({ code: ErrorCode.IMAGE_UNREADABLE }),
  );
});

test('readPixels returns a region in RGBA order', () => {
  const { data } = readPixels(decodeImage(bytes), { x: 4, y: 4, width: 1, height: 1 });

  expect([...data].map((value) => Math.round(value / 255))).toEqual([1, 0, 0, 1]);
});
