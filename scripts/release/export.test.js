import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { before, describe, test } from 'node:test';
import { testLogins } from '../../dev/testLogins.js';
import { createTemporaryDirectory, listFiles, RELEASE_SETTINGS, runExpo } from './releaseBuild.js';

const MAX_BYTECODE_BYTES = 8_500_000;
const MAX_ASSET_BYTES = 4_000_000;
const DEV_MODULE_PATTERN = /^\/?(dev|__tests__|e2e|benchmarks)\//;

const sumFileSizes = (filePaths) =>
  filePaths.reduce((sum, filePath) => sum + statSync(filePath).size, 0);

for (const platform of ['android', 'ios']) {
  describe(`the ${platform} release export`, () => {
    const outputDirectory = createTemporaryDirectory();
    const findFiles = (extension) =>
      listFiles(outputDirectory).filter((filePath) => filePath.endsWith(extension));

    before(() =>
      runExpo(['export', '--platform', platform, '--source-maps', '--output-dir', outputDirectory]),
    );

    test('has no dev or test module in its source maps', () => {
      const sources = findFiles('.map').flatMap(
        (filePath) => JSON.parse(readFileSync(filePath, 'utf8')).sources,
      );

      assert.ok(sources.includes('/AppRoot.js'), 'source paths are relative to the project');
      assert.deepEqual(
        sources.filter((source) => DEV_MODULE_PATTERN.test(source)),
        [],
      );
    });

    test('bundles the barcode decoder for offline use', () => {
      const { fileMetadata } = JSON.parse(
        readFileSync(path.join(outputDirectory, 'metadata.json')),
      );

      assert.equal(fileMetadata[platform].assets.filter(({ ext }) => ext === 'wasm').length, 1);
    });

    test('holds no test login', () => {
      const bytecode = readFileSync(findFiles('.hbc')[0], 'latin1');
      const credentials = testLogins.flatMap(({ email, password }) => [email, password]);

      assert.deepEqual(
        credentials.filter((credential) => bytecode.includes(credential)),
        [],
      );
    });

    test(`has at most ${MAX_BYTECODE_BYTES} bytes of bytecode`, (context) => {
      const byteCount = sumFileSizes(findFiles('.hbc'));

      context.diagnostic(`${byteCount} bytes`);
      assert.ok(byteCount > 0 && byteCount <= MAX_BYTECODE_BYTES);
    });

    test(`has at most ${MAX_ASSET_BYTES} bytes of assets`, (context) => {
      const byteCount = sumFileSizes(listFiles(path.join(outputDirectory, 'assets')));

      context.diagnostic(`${byteCount} bytes`);
      assert.ok(byteCount <= MAX_ASSET_BYTES);
    });
  });
}

for (const settingName of Object.keys(RELEASE_SETTINGS)) {
  test(`a release export without ${settingName} fails with that name`, () => {
    const settings = { ...RELEASE_SETTINGS, [settingName]: '' };

    assert.throws(
      () => runExpo(['export', '--platform', 'android'], { settings }),
      new RegExp(settingName),
    );
  });
}
