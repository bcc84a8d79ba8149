import { create, toBinary } from '@bufbuild/protobuf';
import {
  AttributeProto_AttributeType as AttributeType,
  ModelProtoSchema,
  type NodeProto,
  NodeProtoSchema,
  type TensorProto,
  TensorProto_DataType as DataType,
  TensorProtoSchema,
  type ValueInfoProto,
  ValueInfoProtoSchema,
} from 'onnx-buf';

const IR_VERSION = 8n;
const OPSET_VERSION = 17n;

/** The name of a tensor in the graph. */
export type Value = string;

type TensorData = Float32Array | Int8Array | Uint8Array | Int32Array | BigInt64Array;

function getDataType(data: TensorData): DataType {
  if (data instanceof Float32Array) return DataType.FLOAT;
  if (data instanceof Int8Array) return DataType.INT8;
  if (data instanceof Uint8Array) return DataType.UINT8;
  return data instanceof Int32Array ? DataType.INT32 : DataType.INT64;
}

function describeTensor(name: Value, elemType: DataType): ValueInfoProto {
  const type = { value: { case: 'tensorType', value: { elemType } } } as const;
  return create(ValueInfoProtoSchema, { name, type });
}

/** Builds an ONNX model. */
export class OnnxGraph {
  private readonly nodes: NodeProto[] = [];
  private readonly constants: TensorProto[] = [];
  private readonly inputs: ValueInfoProto[] = [];
  private readonly outputs: ValueInfoProto[] = [];

  addInput(name: string, dataType = DataType.FLOAT): Value {
    this.inputs.push(describeTensor(name, dataType));
    return name;
  }

  addOutput(name: string, value: Value, dataType = DataType.FLOAT): void {
    this.nodes.push(
      create(NodeProtoSchema, { opType: 'Identity', input: [value], output: [name] }),
    );
    this.outputs.push(describeTensor(name, dataType));
  }

  addConstant(data: TensorData, dims: number[] = [data.length]): Value {
    const name = `constant${this.constants.length}`;
    const rawData = new Uint8Array(data.slice().buffer);
    const tensor = { name, dims: dims.map(BigInt), dataType: getDataType(data), rawData };
    this.constants.push(create(TensorProtoSchema, tensor));
    return name;
  }

  addScalar(value: number): Value {
    return this.addConstant(Float32Array.of(value), []);
  }

  addIntegers(values: number[]): Value {
    return this.addConstant(BigInt64Array.from(values, BigInt));
  }

  /** Adds the ONNX operator `opType`, whose `attributes` are integers or lists of integers. */
  addNode(
    opType: string,
    input: Value[],
    attributes: Record<string, number | number[]> = {},
  ): Value {
    const output = `node${this.nodes.length}`;
    const attribute = Object.entries(attributes).map(([name, value]) =>
      Array.isArray(value)
        ? { name, type: AttributeType.INTS, ints: value.map(BigInt) }
        : { name, type: AttributeType.INT, i: BigInt(value) },
    );
    this.nodes.push(create(NodeProtoSchema, { opType, input, output: [output], attribute }));
    return output;
  }

  addReshape(value: Value, dims: number[]): Value {
    return this.addNode('Reshape', [value, this.addIntegers(dims)]);
  }

  addScaling(value: Value, factor: number): Value {
    return this.addNode('Mul', [value, this.addScalar(factor)]);
  }

  /** Omits the nodes that no output depends on, since ONNX Runtime would execute them. */
  serialise(): Uint8Array {
    const usedValues = new Set(this.outputs.map(({ name }) => name));
    const isUsed = ({ output }: NodeProto): boolean => usedValues.has(output[0]!);
    for (const node of this.nodes.toReversed()) {
      if (isUsed(node)) node.input.forEach((value) => usedValues.add(value));
    }
    const model = create(ModelProtoSchema, {
      irVersion: IR_VERSION,
      opsetImport: [{ version: OPSET_VERSION }],
      graph: {
        name: 'graph',
        node: this.nodes.filter(isUsed),
        initializer: this.constants.filter(({ name }) => usedValues.has(name)),
        input: this.inputs,
        output: this.outputs,
      },
    });
    return toBinary(ModelProtoSchema, model);
  }
}
