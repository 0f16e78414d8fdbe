/** Returns the smallest value that `fraction` of `bytes` do not exceed. */
export function getPercentile(bytes, fraction) {
  const histogram = new Uint32Array(256);
  for (let index = 0; index < bytes.length; index++) {
    histogram[bytes[index]]++;
  }
  let value = 0;
  let cumulativeCount = histogram[0];
  while (cumulativeCount < fraction * bytes.length) {
    value++;
    cumulativeCount += histogram[value];
  }
  return value;
}
