import { InferenceSession, Tensor } from 'onnxruntime-node';
import { FLOAT, GraphWriter } from '@/backend/engines/neural/graphs/graph-writer';
import { valuesOf, type Matrix } from '@/backend/engines/neural/graphs/network';
import { SESSION_OPTIONS } from '@/backend/engines/neural/node-runtime';
import { floatsOf } from '@/core/decoder/runtime';

export const tensorOf = (matrix: Matrix) =>
  new Tensor('float32', valuesOf(matrix), [matrix.rows, matrix.columns]);

/** On the runtime, which takes a moment for products that would take JavaScript a minute. */
export async function multiply(
  a: Matrix,
  b: Matrix,
  transposed: { transA: 1 } | { transB: 1 },
): Promise<Matrix> {
  const graph = new GraphWriter();
  const product = graph.op('Gemm', [graph.input('a', FLOAT), graph.input('b', FLOAT)], transposed);
  const model = graph.finish({ product: [product, FLOAT] });
  const session = await InferenceSession.create(model, SESSION_OPTIONS);
  const outputs = await session.run({ a: tensorOf(a), b: tensorOf(b) });
  await session.release();
  const [rows = 0, columns = 0] = outputs.product!.dims;
  const values = floatsOf(outputs, 'product');
  return { rows, columns, row: (index) => values.subarray(index * columns, (index + 1) * columns) };
}
