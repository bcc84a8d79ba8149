import { create, toBinary, type MessageInitShape } from '@bufbuild/protobuf';
import {
  AttributeProto_AttributeType,
  ModelProtoSchema,
  TensorProto_DataType,
  type NodeProtoSchema,
  type TensorProtoSchema,
  type ValueInfoProtoSchema,
} from 'onnx-buf';

const IR_VERSION = 7n;
const OPSET_VERSION = 13n;

export interface FloatTensor {
  values: Float32Array;
  shape: number[];
}

type Attributes = Record<string, number | number[]>;

function declareFloatValue(name: string): MessageInitShape<typeof ValueInfoProtoSchema> {
  const tensorType = { elemType: TensorProto_DataType.FLOAT };
  return { name, type: { value: { case: 'tensorType', value: tensorType } } };
}

/** Builds an ONNX model of float tensors. Each `add` method returns the name of the new value. */
export class OnnxGraph {
  private readonly nodes: MessageInitShape<typeof NodeProtoSchema>[] = [];
  private readonly constants: MessageInitShape<typeof TensorProtoSchema>[] = [];

  addConstant({ values, shape }: FloatTensor): string {
    const name = `constant${this.constants.length}`;
    this.constants.push({
      name,
      dataType: TensorProto_DataType.FLOAT,
      dims: shape.map(BigInt),
      rawData: new Uint8Array(values.slice().buffer),
    });
    return name;
  }

  addNode(operator: string, inputs: string[], attributes: Attributes = {}): string {
    const output = `value${this.nodes.length}`;
    this.nodes.push({
      opType: operator,
      input: inputs,
      output: [output],
      attribute: Object.entries(attributes).map(([name, value]) =>
        Array.isArray(value)
          ? { name, type: AttributeProto_AttributeType.INTS, ints: value.map(BigInt) }
          : { name, type: AttributeProto_AttributeType.INT, i: BigInt(value) },
      ),
    });
    return output;
  }

  serialise(inputs: string[], outputs: string[]): Uint8Array {
    const model = create(ModelProtoSchema, {
      irVersion: IR_VERSION,
      opsetImport: [{ version: OPSET_VERSION }],
      graph: {
        name: 'graph',
        node: this.nodes,
        initializer: this.constants,
        input: inputs.map(declareFloatValue),
        output: outputs.map(declareFloatValue),
      },
    });
    return toBinary(ModelProtoSchema, model);
  }
}
