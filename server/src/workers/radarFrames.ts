import { buildSourceIndices } from '../radarFrames/imageProjection';
import { renderFrame } from '../radarFrames/renderFrame';

const sourceIndices = buildSourceIndices();

export default function runRenderTask(ratesMmH: Float32Array): Uint8Array {
  return renderFrame(ratesMmH, sourceIndices);
}
