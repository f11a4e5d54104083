import onnxProto, { type onnx as Onnx } from 'onnx-proto';

const { onnx } = onnxProto;
export const { FLOAT, INT8, INT32, INT64, UINT8 } = onnx.TensorProto.DataType;
const { INT, INTS, FLOAT: REAL } = onnx.AttributeProto.AttributeType;

export type Outputs = Record<string, [value: string, type: number]>;
type Attributes = Record<string, number | number[]>;
const REAL_ATTRIBUTES = new Set(['alpha', 'epsilon']);
const RUNTIME_OPERATORS = new Set(['DynamicQuantizeMatMul', 'FusedMatMul', 'QuickGelu']);

const ELEMENT_TYPES = {
  Float32Array: FLOAT,
  Int8Array: INT8,
  Int32Array: INT32,
  BigInt64Array: INT64,
};

function attribute([name, value]: [string, number | number[]]): Onnx.IAttributeProto {
  if (Array.isArray(value)) return { name, type: INTS, ints: value };
  return REAL_ATTRIBUTES.has(name) ? { name, type: REAL, f: value } : { name, type: INT, i: value };
}

const declared = (name: string, elemType: number): Onnx.IValueInfoProto => ({
  name,
  type: { tensorType: { elemType } },
});

/** Writes an ONNX model. Each method gives the name of the value that it adds. */
export class GraphWriter {
  private readonly node: Onnx.INodeProto[] = [];
  private readonly initializer: Onnx.ITensorProto[] = [];
  private readonly inputs: Onnx.IValueInfoProto[] = [];

  input(name: string, type: number): string {
    this.inputs.push(declared(name, type));
    return name;
  }

  constant(
    values: Float32Array | Int8Array | Int32Array | BigInt64Array,
    dims = [values.length],
  ): string {
    const name = `constant${this.initializer.length}`;
    const rawData = new Uint8Array(values.buffer, values.byteOffset, values.byteLength);
    this.initializer.push({
      name,
      dims,
      rawData,
      dataType: ELEMENT_TYPES[values[Symbol.toStringTag]],
    });
    return name;
  }

  integers(...values: number[]): string {
    return this.constant(BigInt64Array.from(values, BigInt));
  }

  op(opType: string, input: string[], attributes: Attributes = {}): string {
    return this.addNode(opType, input, attributes, 1)[0]!;
  }

  /** Cuts a value in equal parts, or at the given sizes. */
  split(value: string, axis: number, parts: number, sizes?: string): string[] {
    return this.addNode('Split', sizes ? [value, sizes] : [value], { axis }, parts);
  }

  /** Each row's largest values and their places, in no order. */
  largest(value: string, count: number) {
    const [values, places] = this.addNode('TopK', [value, this.integers(count)], { sorted: 0 }, 2);
    return { values: values!, places: places! };
  }

  reshape(value: string, ...dims: number[]): string {
    return this.op('Reshape', [value, this.integers(...dims)]);
  }

  finish(outputs: Outputs): Uint8Array {
    const output = Object.entries(outputs).map(([name, [value, type]]) => {
      this.node.push({ opType: 'Identity', input: [value], output: [name] });
      return declared(name, type);
    });
    const { node, initializer, inputs: input } = this;
    return onnx.ModelProto.encode({
      irVersion: 8,
      opsetImport: [{ version: 17 }, { domain: 'com.microsoft', version: 1 }],
      graph: { name: 'translator', node, initializer, input, output },
    }).finish();
  }

  private addNode(opType: string, input: string[], attributes: Attributes, outputs: number) {
    const name = `${opType}${this.node.length}`;
    const output = Array.from({ length: outputs }, (_, index) => `${name}:${index}`);
    this.node.push({
      name,
      opType,
      domain: RUNTIME_OPERATORS.has(opType) ? 'com.microsoft' : '',
      input,
      output,
      attribute: Object.entries(attributes).map(attribute),
    });
    return output;
  }
}
