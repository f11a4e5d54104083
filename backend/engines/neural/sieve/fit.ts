import {
  CholeskyDecomposition,
  EigenvalueDecomposition,
  inverse,
  Matrix as Dense,
} from 'ml-matrix';
import { WEIGHT_LIMIT } from '@/backend/engines/neural/graphs/blocks';
import { matrixOf, range, type Linear } from '@/backend/engines/neural/graphs/network';
import type { Sieve } from '@/backend/engines/neural/graphs/output-layer';
import { multiply } from './products';

/** A layer norm leaves its states no freedom in one direction, which could then not be inverted. */
const LEAST_VARIANCE = 1e-4;
/** A token wins when the directions left out favour it, by about this many of their deviations. */
const BENEFIT_OF_DOUBT = 8;

const dot = (a: Float32Array, b: Float32Array) =>
  a.reduce((sum, value, at) => sum + value * b[at]!, 0);

const rowsOf = (matrix: Dense) => matrix.to2DArray().map((row) => Float32Array.from(row));

/** Of rows whose mean is zero. */
async function covariance(rows: Float32Array[]): Promise<Dense> {
  const sums = await multiply(matrixOf(rows), matrixOf(rows), { transA: 1 });
  const matrix = new Dense(range(sums.rows).map(sums.row));
  return matrix.add(matrix.transpose()).div(2 * rows.length);
}

/**
 * Orders the directions in which a model's last state varies by how much each moves the logits.
 * `readers` measure a state along them, in deviations, and `slopes` turn that into logits.
 */
async function findDirections(weights: Float32Array[], centredStates: Float32Array[]) {
  const ofStates = await covariance(centredStates);
  ofStates.add(Dense.eye(ofStates.rows).mul((LEAST_VARIANCE * ofStates.trace()) / ofStates.rows));
  const root = new CholeskyDecomposition(ofStates).lowerTriangularMatrix;
  const ofWeights = await covariance(weights);
  const effect = root.transpose().mmul(ofWeights).mmul(root);
  const { eigenvectorMatrix } = new EigenvalueDecomposition(effect, { assumeSymmetric: true });
  const directions = eigenvectorMatrix.flipRows().transpose();
  const steps = matrixOf(rowsOf(directions.mmul(root.transpose())));
  return {
    readers: rowsOf(directions.mmul(inverse(root))),
    slopes: await multiply(matrixOf(weights), steps, { transB: 1 }),
  };
}

export async function fitSieve(
  outputLayer: Required<Linear>,
  states: Float32Array[],
  { directions, passing }: { directions: number; passing: number },
): Promise<Sieve> {
  const weights = range(outputLayer.rows).map(outputLayer.row);
  const mean = Float32Array.from(new Dense(states).mean('column'));
  const centred = states.map((state) => state.map((value, at) => value - mean[at]!));
  const { readers, slopes } = await findDirections(weights, centred);

  const kept = weights.map((_, token) => slopes.row(token).subarray(0, directions));
  const units = range(directions).map(
    (at) => kept.reduce((most, row) => Math.max(most, Math.abs(row[at]!)), 0) / WEIGHT_LIMIT,
  );
  const narrow = units.map((unit, at) => readers[at]!.map((weight) => weight * unit));
  return {
    narrow: { ...matrixOf(narrow), bias: Float32Array.from(narrow, (row) => -dot(row, mean)) },
    estimate: {
      ...matrixOf(kept.map((row) => row.map((slope, at) => Math.round(slope / units[at]!)))),
      bias: outputLayer.bias.map((bias, token) => {
        const leftOut = Math.hypot(...slopes.row(token).subarray(directions));
        return bias + dot(weights[token]!, mean) + BENEFIT_OF_DOUBT * leftOut;
      }),
    },
    passing,
  };
}
