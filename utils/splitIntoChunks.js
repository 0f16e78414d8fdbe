export function splitIntoChunks(items, chunkLength) {
  return Array.from({ length: Math.ceil(items.length / chunkLength) }, (_value, index) =>
    items.slice(index * chunkLength, (index + 1) * chunkLength),
  );
}
