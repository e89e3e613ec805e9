import { writeArrayBuffer } from 'geotiff';
import { RADAR_GRID } from '../../../src/radar/radarGrid';

type Grid = Record<keyof typeof RADAR_GRID, number>;

const FLOAT_SAMPLE_FORMAT = 3;
const DOUBLE_PARAMS_TAG = 34_736;

/** Key id, the tag that holds the value (0 when inline), value count, and the value or its index. */
const GEO_KEYS = Object.values({
  modelType: [1024, 0, 1, 1],
  rasterType: [1025, 0, 1, 1],
  geographicType: [2048, 0, 1, 4326],
  coordinateTransform: [3075, 0, 1, 1],
  linearUnits: [3076, 0, 1, 9001],
  originLon: [3080, DOUBLE_PARAMS_TAG, 1, 0],
  originLat: [3081, DOUBLE_PARAMS_TAG, 1, 1],
});

/** An uncompressed float32 GeoTIFF file with the GeoKeys of the Radar-DPC composite. */
export function encodeGeoTiff(raster: Float32Array, grid: Grid = RADAR_GRID): Buffer {
  const metadata = {
    width: grid.width,
    height: grid.height,
    SamplesPerPixel: 1,
    BitsPerSample: [32],
    SampleFormat: [FLOAT_SAMPLE_FORMAT],
    StripByteCounts: [raster.byteLength],
    ModelPixelScale: [grid.pixelSizeM, grid.pixelSizeM, 0],
    ModelTiepoint: [0, 0, 0, grid.westEdgeM, grid.northEdgeM, 0],
    GeoKeyDirectory: [1, 1, 0, GEO_KEYS.length, ...GEO_KEYS.flat()],
    GeoDoubleParams: [grid.originLon, grid.originLat],
    // Without this key the library replaces the tie point with that of a global grid.
    GeographicTypeGeoKey: 4326,
  };
  // The library allocates a buffer for each pixel, which takes seconds. It therefore writes the header and
  // the first pixel, and the others are appended in its big-endian byte order.
  return Buffer.concat([
    Buffer.from(writeArrayBuffer(raster.slice(0, 1), metadata)),
    Buffer.from(raster.slice(1).buffer).swap32(),
  ]);
}
