/** A step of 2.5 levels: the Sobel kernel has a gain of 4, and channels are in quarter levels. */
const MIN_GRADIENT = 40;

/** Stores the gradient only where it reaches MIN_GRADIENT, and lists those pixels. */
function computeSobelGradient({ values, width, height }) {
  const gradientX = new Int16Array(width * height);
  const gradientY = new Int16Array(width * height);
  const squaredMagnitudes = new Int32Array(width * height);
  const candidateIndices = [];
  const minSquaredMagnitude = MIN_GRADIENT ** 2;
  for (let y = 1; y < height - 1; y++) {
    // The kernel is separable, so each column of three pixels is read once and used three times.
    let leftSum = 0;
    let centerSum = 0;
    let leftDifference = 0;
    let centerDifference = 0;
    const rowStart = y * width;
    const rowEnd = rowStart + width;
    for (let rightIndex = rowStart; rightIndex < rowEnd; rightIndex++) {
      const above = values[rightIndex - width];
      const below = values[rightIndex + width];
      const rightSum = above + 2 * values[rightIndex] + below;
      const rightDifference = below - above;
      const dx = rightSum - leftSum;
      const dy = leftDifference + 2 * centerDifference + rightDifference;
      const squaredMagnitude = dx * dx + dy * dy;
      if (squaredMagnitude >= minSquaredMagnitude && rightIndex > rowStart + 1) {
        const index = rightIndex - 1;
        gradientX[index] = dx;
        gradientY[index] = dy;
        squaredMagnitudes[index] = squaredMagnitude;
        candidateIndices.push(index);
      }
      leftSum = centerSum;
      centerSum = rightSum;
      leftDifference = centerDifference;
      centerDifference = rightDifference;
    }
  }
  return { gradientX, gradientY, squaredMagnitudes, candidateIndices };
}

/**
 * Finds edges one pixel wide by non-maximum suppression. `crossStrides` is 0 except at an edge
 * pixel, where it is the index step across the edge: 1 for a vertical edge, else `channel.width`.
 */
export function findEdges(channel) {
  const { width, height } = channel;
  const { gradientX, gradientY, squaredMagnitudes, candidateIndices } =
    computeSobelGradient(channel);
  const crossStrides = new Int32Array(width * height);
  const edgeIndices = candidateIndices.filter((index) => {
    const dx = gradientX[index];
    const dy = gradientY[index];
    const stride = dx * dx > dy * dy ? 1 : width;
    const peak = squaredMagnitudes[index];
    const isMaximum =
      peak > squaredMagnitudes[index - stride] && peak >= squaredMagnitudes[index + stride];
    if (isMaximum) {
      crossStrides[index] = stride;
    }
    return isMaximum;
  });
  return { ...channel, gradientX, gradientY, squaredMagnitudes, crossStrides, edgeIndices };
}

/** Returns the sub-pixel position of the edge pixel at `index`, in image coordinates. */
export function locateEdgePoint({ squaredMagnitudes, crossStrides, width, scale }, index) {
  const stride = crossStrides[index];
  const before = squaredMagnitudes[index - stride];
  const after = squaredMagnitudes[index + stride];
  const parabolaVertex = (after - before) / (2 * (2 * squaredMagnitudes[index] - before - after));
  const column = index % width;
  const row = (index - column) / width;
  return stride === 1
    ? { x: (column + 0.5 + parabolaVertex) * scale, y: (row + 0.5) * scale }
    : { x: (column + 0.5) * scale, y: (row + 0.5 + parabolaVertex) * scale };
}
