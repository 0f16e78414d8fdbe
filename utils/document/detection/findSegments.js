import { getDistance } from '../quadrilateral.js';
import { findEdges, locateEdgePoint } from './findEdges.js';
import { fitLine } from './lineGeometry.js';
import { measureStep, measureSurfaceStep } from './measureStep.js';
import { traceChains } from './traceChains.js';

const STEP_SAMPLE_INTERVAL = 4;
/** The step, in quarter levels, at which an edge has half of the full weight. */
const HALF_WEIGHT_STEP = 16;
/** Caps an edge with the same surface on both sides, so that printed rules alone form no page. */
const MAX_RULE_STEP = 5;

/** Returns the mean of `measure(edges, index, point)` over a sample of the pixels of `chain`. */
function computeMeanStep(measure, edges, chain, points) {
  let sum = 0;
  let sampleCount = 0;
  for (let chainIndex = 1; chainIndex < chain.length; chainIndex += STEP_SAMPLE_INTERVAL) {
    sum += measure(edges, chain[chainIndex], points[chainIndex]);
    sampleCount++;
  }
  return sum / sampleCount;
}

/** Saturates, so that a faint but continuous edge competes with strong clutter. */
function computeWeight(edges, chain, points) {
  const channelStep = computeMeanStep(measureStep, edges, chain, points);
  const surfaceStep = computeMeanStep(measureSurfaceStep, edges, chain, points);
  const step = Math.min(channelStep, Math.max(surfaceStep, MAX_RULE_STEP));
  return (edges.weight * step) / (step + HALF_WEIGHT_STEP);
}

function createSegment(edges, chain) {
  const points = chain.map((index) => locateEdgePoint(edges, index));
  const middleIndex = chain[chain.length >> 1];
  const gradient = { normalX: edges.gradientX[middleIndex], normalY: edges.gradientY[middleIndex] };
  const { normalX, normalY, offset } = fitLine(points, gradient);
  const first = points[0];
  const last = points[points.length - 1];
  const weight = computeWeight(edges, chain, points);
  const strength = weight * getDistance(first, last);
  return { normalX, normalY, offset, points, first, last, weight, strength, scale: edges.scale };
}

export function compareByStrength(first, second) {
  return second.strength - first.strength;
}

/**
 * Returns the nearly straight edges of `channel`. A segment is a line whose normal points to the
 * higher values, with its `points` and a `weight` from 0 to 1.
 */
export function findSegments(channel) {
  const edges = findEdges(channel);
  return traceChains(edges).map((chain) => createSegment(edges, chain));
}
