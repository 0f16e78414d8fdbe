import { strFromU8 } from 'fflate';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { readZipDirectory } from '../../../utils/archive/readZipDirectory';
import { readZipEntry } from '../../../utils/archive/readZipEntry';

/** Each fixture holds the files a.txt and b.txt. */
async function readEntryTexts(fixtureName) {
  const bytes = readFileSync(path.join(__dirname, '../../fixtures/zip', fixtureName));
  const reader = {
    byteCount: bytes.length,
    read: async (offset, length) => bytes.subarray(offset, offset + length),
  };
  const entries = await readZipDirectory(reader);
  const contents = await Promise.all(entries.map((entry) => readZipEntry(reader, entry)));
  return contents.map((content) => strFromU8(content));
}

test.each([
  ['ZIP64 sizes from zip -fz', 'zip64Sizes.zip'],
  ['ZIP64 sizes and offsets from Python', 'zip64Offsets.zip'],
  ['an archive comment', 'comment.zip'],
])('reads an archive with %s', async (_description, fixtureName) => {
  expect(await readEntryTexts(fixtureName)).toEqual(['first', 'second']);
});

test.each(['encrypted.zip', 'bzip2.zip'])(
  'rejects %s as foreign, not as damaged',
  async (fixtureName) => {
    await expect(readEntryTexts(fixtureName)).rejects.toMatchObject({ code: 'ARCHIVE_FOREIGN' });
  },
);
