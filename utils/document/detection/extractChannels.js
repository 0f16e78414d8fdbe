const COARSE_LUMA_WEIGHT = 0.7;

function computeLuma({ data, width, height }) {
  const pixelCount = width * height;
  const values = new Int16Array(pixelCount);
  for (let index = 0, offset = 0; index < pixelCount; index++, offset += 4) {
    values[index] = data[offset] + 2 * data[offset + 1] + data[offset + 2];
  }
  return { values, width, height, scale: 1 };
}

/** Sums blue minus red over blocks of 2 × 2 pixels, the resolution at which JPEG stores chroma. */
function computeChroma(image) {
  const { data } = image;
  const width = Math.floor(image.width / 2);
  const height = Math.floor(image.height / 2);
  const rowByteCount = image.width * 4;
  const values = new Int16Array(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const upper = 2 * y * rowByteCount + 8 * x;
      const lower = upper + rowByteCount;
      const red = data[upper] + data[upper + 4] + data[lower] + data[lower + 4];
      const blue = data[upper + 2] + data[upper + 6] + data[lower + 2] + data[lower + 6];
      values[y * width + x] = blue - red;
    }
  }
  return { values, width, height, scale: 2 };
}

function halveResolution(channel) {
  const { values: source, width: sourceWidth } = channel;
  const width = Math.floor(sourceWidth / 2);
  const height = Math.floor(channel.height / 2);
  const values = new Int16Array(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const upper = 2 * (y * sourceWidth + x);
      const lower = upper + sourceWidth;
      const sum = source[upper] + source[upper + 1] + source[lower] + source[lower + 1];
      values[y * width + x] = sum >> 2;
    }
  }
  return { values, width, height, scale: channel.scale * 2 };
}

/**
 * Returns the channels in which a page boundary can appear: luma, chroma (white paper on a pale
 * desk) and luma at quarter resolution (blurred edges and spiral bindings).
 *
 * `values` are in quarters of an 8-bit level, and rise toward paper, which is usually brighter or
 * bluer than its background. `scale` is the size of a channel's pixel in image pixels, and
 * `weight` scales the evidence of its edges. `luma` and `getImageValue(index)`, which is the
 * channel's value at one image pixel, have the full resolution.
 */
export function extractChannels(image) {
  const luma = computeLuma(image);
  const coarseLuma = halveResolution(halveResolution(luma));
  const getLuma = (index) => luma.values[index];
  const getChroma = (index) => 4 * (image.data[4 * index + 2] - image.data[4 * index]);
  return [
    { ...luma, weight: 1, luma, getImageValue: getLuma },
    { ...computeChroma(image), weight: 1, luma, getImageValue: getChroma },
    { ...coarseLuma, weight: COARSE_LUMA_WEIGHT, luma, getImageValue: getLuma },
  ];
}
