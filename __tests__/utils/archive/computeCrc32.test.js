import { crc32 } from 'node:zlib';
import fc from 'fast-check';
import { computeCrc32 } from '../../../utils/archive/computeCrc32';

test('agrees with zlib at any length and alignment', () => {
  const property = fc.property(fc.uint8Array({ maxLength: 300 }), fc.nat(7), (buffer, offset) => {
    const bytes = buffer.subarray(offset);
    expect(computeCrc32(bytes)).toBe(crc32(bytes));
  });

  fc.assert(property, { seed: 1 });
});
