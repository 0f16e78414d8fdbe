// The checksum is nearly all the work of an export or import. Without a JIT, taking four bytes a
// step is four times as fast as fflate's CRC-32, and more than twice as fast as the crc-32 package.
const POLYNOMIAL = 0xedb88320;
const BYTES_PER_WORD = 4;

let tables;

function createTables() {
  const byteTable = Int32Array.from({ length: 0x100 }, (_value, byte) => {
    let crc = byte;
    for (let bit = 0; bit < 8; bit += 1) {
      crc = crc & 1 ? POLYNOMIAL ^ (crc >>> 1) : crc >>> 1;
    }
    return crc;
  });
  const shiftByte = (crc) => byteTable[crc & 0xff] ^ (crc >>> 8);
  const shiftTwoBytes = (crc) => shiftByte(shiftByte(crc));
  const highTable = Int32Array.from({ length: 0x10000 }, (_value, half) => shiftTwoBytes(half));
  return { shiftByte, highTable, lowTable: highTable.map(shiftTwoBytes) };
}

/** The CRC-32 of ZIP, unsigned. It assumes a little-endian processor, as every phone has. */
export function computeCrc32(bytes) {
  tables ??= createTables();
  const { shiftByte, highTable, lowTable } = tables;
  const alignedBytes = bytes.byteOffset % BYTES_PER_WORD === 0 ? bytes : new Uint8Array(bytes);
  const wordCount = Math.floor(bytes.length / BYTES_PER_WORD);
  const words = new Int32Array(alignedBytes.buffer, alignedBytes.byteOffset, wordCount);

  let crc = -1;
  for (let index = 0; index < wordCount; index += 1) {
    crc ^= words[index];
    crc = lowTable[crc & 0xffff] ^ highTable[crc >>> 16];
  }
  for (const byte of bytes.subarray(wordCount * BYTES_PER_WORD)) {
    crc = shiftByte(crc ^ byte);
  }
  return ~crc >>> 0;
}
