const MIN_CHAIN_LENGTH = 5;
const MIN_GRADIENT_COSINE = 0.9;

/** Follows the edge from `seedIndex` in both directions, removing its pixels from `unvisited`. */
function traceChain(edges, seedIndex, unvisited) {
  const { gradientX, gradientY, squaredMagnitudes, crossStrides, width } = edges;
  const crossStride = crossStrides[seedIndex];
  const forwardStride = crossStride === 1 ? width : 1;
  const chain = [seedIndex];
  unvisited[seedIndex] = 0;
  let sumX = gradientX[seedIndex];
  let sumY = gradientY[seedIndex];
  for (let direction = -1; direction <= 1; direction += 2) {
    let index = seedIndex;
    while (true) {
      index += direction * forwardStride;
      if (!unvisited[index]) {
        index += unvisited[index - crossStride] ? -crossStride : crossStride;
      }
      if (!unvisited[index]) {
        break;
      }
      const dotProduct = gradientX[index] * sumX + gradientY[index] * sumY;
      const normProduct = Math.sqrt(squaredMagnitudes[index] * (sumX * sumX + sumY * sumY));
      if (dotProduct < MIN_GRADIENT_COSINE * normProduct) {
        break;
      }
      chain.push(index);
      unvisited[index] = 0;
      sumX += gradientX[index];
      sumY += gradientY[index];
    }
    // Moves the seed to the end, where the opposite direction continues.
    chain.reverse();
  }
  return chain;
}

/**
 * Links adjacent edge pixels whose gradients agree in direction, and returns each chain as ordered
 * pixel indices. Most texture and print yields chains too short to be kept.
 */
export function traceChains(edges) {
  const unvisited = edges.crossStrides.slice();
  const chains = [];
  edges.edgeIndices.forEach((seedIndex) => {
    if (!unvisited[seedIndex]) {
      return;
    }
    const chain = traceChain(edges, seedIndex, unvisited);
    if (chain.length >= MIN_CHAIN_LENGTH) {
      chains.push(chain);
    }
  });
  return chains;
}
