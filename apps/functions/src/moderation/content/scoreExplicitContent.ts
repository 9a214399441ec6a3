import { CHANNEL_COUNT, transformBitmap, type Bitmap } from '../../vision/bitmap';
import { memoizeLoader } from '../../vision/memoizeLoader';

const INPUT_SIDE = 224;
const INPUT_CHANNEL_COUNT = 3;
const EXPLICIT_CLASS_NAMES = new Set(['Porn', 'Hentai']);

const loadClassifier = memoizeLoader(async () => {
  const tf = await import('@tensorflow/tfjs');
  await import('@tensorflow/tfjs-backend-wasm');
  const { NSFWJS } = await import('nsfwjs/core');
  const { MobileNetV2MidModel: definition } = await import('nsfwjs/models/mobilenet_v2_mid');
  if (!(await tf.setBackend('wasm')))
    throw new Error('TensorFlow.js initialization failed: backend=wasm');

  // `nsfwjs.load` decodes the weights with a Buffer polyfill, at many times the time and memory.
  const { default: modelJson } = await definition.modelJson();
  const shards = await Promise.all(
    definition.weightBundles.map(
      async (loadShard) =>
        new Uint8Array(Buffer.from((await loadShard()).default, 'base64')).buffer,
    ),
  );
  const artifacts = tf.io.getModelArtifactsForJSONSync(
    modelJson,
    tf.io.getWeightSpecs(modelJson.weightsManifest),
    shards,
  );
  const classifier = new NSFWJS(tf.io.fromMemory(artifacts), {
    ...definition.options,
    size: INPUT_SIDE,
  });
  await classifier.load();
  return { tf, classifier };
});

/** Returns the classifier's probability, from 0 to 1, that `bitmap` is pornographic. */
export async function scoreExplicitContent(bitmap: Bitmap): Promise<number> {
  const { tf, classifier } = await loadClassifier();
  const { data } = await transformBitmap(bitmap, (image) =>
    image.resize(INPUT_SIDE, INPUT_SIDE, { fit: 'fill' }),
  );
  const rgbValues = new Int32Array(
    data.filter((_, index) => index % CHANNEL_COUNT < INPUT_CHANNEL_COUNT),
  );
  const input = tf.tensor3d(rgbValues, [INPUT_SIDE, INPUT_SIDE, INPUT_CHANNEL_COUNT], 'int32');
  try {
    return (await classifier.classify(input))
      .filter(({ className }) => EXPLICIT_CLASS_NAMES.has(className))
      .reduce((sum, { probability }) => sum + probability, 0);
  } finally {
    input.dispose();
  }
}
