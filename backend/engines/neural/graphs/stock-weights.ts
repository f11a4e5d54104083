import { readFile } from 'node:fs/promises';
import onnxProto, { type onnx as Onnx } from 'onnx-proto';
import { FLOAT, INT8 } from './graph-writer';
import type { Matrix } from './network';

const withSubgraphs = (graph: Onnx.IGraphProto): Onnx.IGraphProto[] => [
  graph,
  ...graph.node!.flatMap((node) => node.attribute!.flatMap(({ g }) => (g ? withSubgraphs(g) : []))),
];

function numbersOf({
  dataType,
  rawData,
  floatData,
  int32Data,
}: Onnx.ITensorProto): ArrayLike<number> {
  if (!rawData?.length) return dataType === FLOAT ? floatData! : int32Data!;
  if (dataType === FLOAT) return new Float32Array(new Uint8Array(rawData).buffer);
  return dataType === INT8
    ? new Int8Array(rawData.buffer, rawData.byteOffset, rawData.length)
    : rawData;
}

/** Finds a quantised export's weights by their PyTorch names. Throws where one is missing. */
export async function openStockWeights(file: string) {
  const graphs = withSubgraphs(onnxProto.onnx.ModelProto.decode(await readFile(file)).graph!);
  const nodes = graphs.flatMap((graph) => graph.node!);
  const tensors = graphs.flatMap((graph) => graph.initializer!);

  function tensor(pattern: string): Onnx.ITensorProto {
    const expression = new RegExp(pattern);
    const found = tensors.find(({ name }) => expression.test(name!));
    if (!found) throw new Error(`No weights match ${pattern}.`);
    return found;
  }

  /** `transposed` is for a product's weights, which have a column for each output. */
  function matrix(quantized: Onnx.ITensorProto, transposed: boolean): Matrix {
    const beside = (suffix: string) =>
      numbersOf(tensor(`^${quantized.name!.replace(/_quantized$/, suffix)}$`));
    const [integers, scales, zeros] = [
      numbersOf(quantized),
      beside('_scale'),
      beside('_zero_point'),
    ];
    const [height, width] = quantized.dims!.map(Number) as [number, number];
    const [rows, columns] = transposed ? [width, height] : [height, width];
    const [rowStride, columnStride] = transposed ? [1, width] : [width, 1];
    function row(index: number) {
      const [zero, scale] = [zeros[index % zeros.length]!, scales[index % scales.length]!];
      const values = new Float32Array(columns);
      for (let column = 0; column < columns; column++) {
        values[column] = (integers[index * rowStride + column * columnStride]! - zero) * scale;
      }
      return values;
    }
    return { rows, columns, row };
  }

  return {
    vector: (name: string) =>
      Float32Array.from(numbersOf(tensor(`(^|\\.)${name}(_merged_\\d+)?$`))),
    embedding: () =>
      matrix(tensor('(shared|embed_tokens)\\.weight(_merged_\\d+)?_quantized$'), false),
    /** The export names a product's weights by number, and only its node after the layer. */
    product(name: string): Matrix {
      const ending = `/${name.replace(/\.(?=\D)/g, '/')}/MatMul_quant`;
      const node = nodes.find((candidate) => candidate.name!.endsWith(ending));
      return matrix(tensor(`^${node?.input?.[1] ?? ending}$`), true);
    },
  };
}

export type StockWeights = Awaited<ReturnType<typeof openStockWeights>>;
