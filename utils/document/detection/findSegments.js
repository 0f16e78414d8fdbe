import { getDistance } from '../quadrilateral.js';
import { findEdges, locateEdgePoint } from './findEdges.js';
import { fitLine } from './lineGeometry.js';
import { measureStep } from './measureStep.js';
import { traceChains } from './traceChains.js';

const STEP_SAMPLE_INTERVAL = 4;
/** The step, in quarter levels, at which an edge has half of the full weight. */
const HALF_WEIGHT_STEP = 16;

/** Saturates, so that a faint but continuous edge competes with strong clutter. */
function computeWeight(edges, chain) {
  const steps = [];
  for (let chainIndex = 1; chainIndex < chain.length; chainIndex += STEP_SAMPLE_INTERVAL) {
    steps.push(measureStep(edges, chain[chainIndex]));
  }
  const meanStep = steps.reduce((sum, step) => sum + step, 0) / steps.length;
  return (edges.weight * meanStep) / (meanStep + HALF_WEIGHT_STEP);
}

function createSegment(edges, chain) {
  const points = chain.map((index) => locateEdgePoint(edges, index));
  const middleIndex = chain[chain.length >> 1];
  const gradient = { normalX: edges.gradientX[middleIndex], normalY: edges.gradientY[middleIndex] };
  const { normalX, normalY, offset } = fitLine(points, gradient);
  const first = points[0];
  const last = points[points.length - 1];
  const weight = computeWeight(edges, chain);
  const strength = weight * getDistance(first, last);
  return { normalX, normalY, offset, points, first, last, weight, strength, scale: edges.scale };
}

/**
 * Returns the nearly straight edges of `channel`. A segment is a line whose normal points to the
 * higher values, with its `points` and a `weight` from 0 to 1.
 */
export function findSegments(channel) {
  const edges = findEdges(channel);
  return traceChains(edges).map((chain) => createSegment(edges, chain));
}
