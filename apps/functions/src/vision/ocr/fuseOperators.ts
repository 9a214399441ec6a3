import {
  createFloatTensor,
  FLOAT_TYPE,
  readFloats,
  type OnnxGraph,
  type OnnxNode,
  type OnnxTensor,
} from './onnxFormat';

type Constants = ReadonlyMap<string | undefined, OnnxTensor | null | undefined>;

/** Replaces the first `replacedCount` nodes of a sequence. */
interface Fusion extends OnnxGraph {
  replacedCount: number;
}

const MAX_PATTERN_LENGTH = 4;

function createNode(
  opType: string,
  inputs: string[],
  outputs: string[],
  floatAttributes: Record<string, number> = {},
): OnnxNode {
  const attributes = Object.entries(floatAttributes).map(([name, floatValue]) => ({
    name,
    type: FLOAT_TYPE,
    floatValue,
  }));
  return { opType, inputs, outputs, attributes };
}

function readScalar(constants: Constants, name: string | undefined): number | undefined {
  const tensor = constants.get(name);
  return tensor?.dataType === FLOAT_TYPE && tensor.dims.every((size) => size === 1)
    ? readFloats(tensor)[0]
    : undefined;
}

/** Whether `nodes` start with `opTypes`, each consuming the output of the previous one. */
function matchesChain(nodes: OnnxNode[], opTypes: string[]): boolean {
  return opTypes.every(
    (opType, index) =>
      nodes[index]?.opType === opType &&
      (index === 0 || nodes[index].inputs.includes(nodes[index - 1]?.outputs[0] ?? '')),
  );
}

/** Rewrites `x * Clip(x + 3, 0, 6) / 6` as `x * HardSigmoid(x)`. */
function fuseHardSwish(nodes: OnnxNode[], constants: Constants): Fusion | undefined {
  const [add, , , divide] = nodes;
  if (!add || !divide || !matchesChain(nodes, ['Add', 'Clip', 'Mul', 'Div'])) return undefined;
  const [input = '', offsetName] = add.inputs;
  if (readScalar(constants, offsetName) !== 3 || readScalar(constants, divide.inputs[1]) !== 6)
    return undefined;
  return {
    replacedCount: 4,
    initializers: [],
    nodes: [
      createNode('HardSigmoid', [input], add.outputs, { alpha: 1 / 6, beta: 0.5 }),
      createNode('Mul', [input, ...add.outputs], divide.outputs),
    ],
  };
}

/** Rewrites `scale * x + bias`, with scalar constants, as a BatchNormalization. */
function fuseAffine(
  nodes: OnnxNode[],
  constants: Constants,
  channelCount: number,
): Fusion | undefined {
  const [multiply, add] = nodes;
  if (!multiply || !add || !matchesChain(nodes, ['Mul', 'Add'])) return undefined;
  const [scaleName, input = ''] = multiply.inputs;
  const scale = readScalar(constants, scaleName);
  const bias = readScalar(constants, add.inputs[1]);
  if (scale === undefined || bias === undefined) return undefined;
  const initializers = Object.entries({ scale, bias, mean: 0, variance: 1 }).map(([name, value]) =>
    createFloatTensor(
      `${add.outputs[0]}.${name}`,
      [channelCount],
      new Float32Array(channelCount).fill(value),
    ),
  );
  const inputs = [input, ...initializers.map(({ name }) => name)];
  return {
    replacedCount: 2,
    initializers,
    nodes: [createNode('BatchNormalization', inputs, add.outputs, { epsilon: 0 })],
  };
}

/**
 * PP-OCRv4 follows each convolution with up to eight scalar operators, which force ONNX Runtime out
 * of its blocked memory layout. Replaces them with equivalents that it fuses or runs in that layout.
 */
export function fuseOperators(graph: OnnxGraph): void {
  const operators = graph.nodes.filter(({ opType }) => opType !== 'Constant');
  graph.nodes = graph.nodes.filter(({ opType }) => opType === 'Constant');
  const constants: Constants = new Map(
    graph.nodes.map(({ outputs, attributes }) => [outputs[0], attributes[0]?.tensor]),
  );

  let channelCount = 0;
  let nextIndex = 0;
  operators.forEach((node, index) => {
    if (index < nextIndex) return;
    if (node.opType === 'Conv') channelCount = constants.get(node.inputs[1])?.dims[0] ?? 0;
    const nodes = operators.slice(index, index + MAX_PATTERN_LENGTH);
    const fusion = fuseHardSwish(nodes, constants) ?? fuseAffine(nodes, constants, channelCount);
    graph.nodes.push(...(fusion?.nodes ?? [node]));
    graph.initializers.push(...(fusion?.initializers ?? []));
    nextIndex = index + (fusion?.replacedCount ?? 1);
  });
}
