import { crc32, deflateSync } from 'node:zlib';

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const BIT_DEPTH = 4;
const INDEXED_COLOR_TYPE = 3;

interface IndexedImage {
  /** Must be even. */
  width: number;
  height: number;
  /** At most 16 colours as `#RRGGBBAA`. */
  palette: readonly string[];
  /** Row-major indices into `palette`. */
  colorIndices: Uint8Array;
}

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function encodeChunk(type: string, parts: Buffer[]): Buffer {
  const body = Buffer.concat([Buffer.from(type), ...parts]);
  return Buffer.concat([encodeUint32(body.length - type.length), body, encodeUint32(crc32(body))]);
}

/** Each scanline is a zero filter byte followed by two pixels per byte. */
function packScanlines({ width, height, colorIndices }: IndexedImage): Uint8Array {
  const scanlines = new Uint8Array((1 + width / 2) * height);
  for (let row = 0; row < height; row++) {
    for (let pixel = row * width; pixel < (row + 1) * width; pixel += 2) {
      scanlines[row + 1 + pixel / 2] = (colorIndices[pixel]! << BIT_DEPTH) | colorIndices[pixel + 1]!;
    }
  }
  return scanlines;
}

/** sharp accepts no palette: it derives one from RGBA pixels, which more than doubles the time per frame. */
export function encodeIndexedPng(image: IndexedImage): Buffer {
  const colors = image.palette.map((color) => Buffer.from(color.slice(1), 'hex'));
  const rgbValues = colors.map((color) => color.subarray(0, 3));
  const alphaValues = colors.map((color) => color.subarray(3));
  const format = Buffer.of(BIT_DEPTH, INDEXED_COLOR_TYPE, 0, 0, 0);
  return Buffer.concat([
    PNG_SIGNATURE,
    encodeChunk('IHDR', [encodeUint32(image.width), encodeUint32(image.height), format]),
    encodeChunk('PLTE', rgbValues),
    encodeChunk('tRNS', alphaValues),
    encodeChunk('IDAT', [deflateSync(packScanlines(image))]),
    encodeChunk('IEND', []),
  ]);
}
