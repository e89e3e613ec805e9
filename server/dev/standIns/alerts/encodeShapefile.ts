import { SERVICE_AREA } from '@copriti/core/places';
import type { StandInZone } from './standInZones';

const SHP_FILE_CODE = 9994;
const SHP_VERSION = 1000;
const SHP_HEADER_BYTES = 100;
const POLYGON_TYPE = 5;
/** A shapefile states lengths in 16-bit words. */
const WORD_BYTES = 2;

const DBF_VERSION = 3;
/** The size of the file header and of each field descriptor. */
const DBF_BLOCK_BYTES = 32;
const DBF_HEADER_TERMINATOR = 0x0d;
const DBF_FIELD_NAMES = ['Zona_all', 'Nome_zona'];
const DBF_FIELD_BYTES = 80;

function encodeIntegers(...values: number[]): Buffer {
  return Buffer.from(Int32Array.from(values).buffer);
}

function encodeDoubles(...values: number[]): Buffer {
  return Buffer.from(Float64Array.from(values).buffer);
}

function encodeShapeRecord({ bounds }: StandInZone, index: number): Buffer {
  const [west, south, east, north] = bounds;
  const clockwiseRing = [west, south, west, north, east, north, east, south, west, south];
  const ringOffsets = [0];
  const content = Buffer.concat([
    encodeIntegers(POLYGON_TYPE),
    encodeDoubles(...bounds),
    encodeIntegers(ringOffsets.length, clockwiseRing.length / 2, ...ringOffsets),
    encodeDoubles(...clockwiseRing),
  ]);
  return Buffer.concat([encodeIntegers(index + 1, content.length / WORD_BYTES).swap32(), content]);
}

/** The `.shp` file. Its file code, record numbers and lengths are big-endian. */
export function encodeShapes(zones: StandInZone[]): Buffer {
  const records = Buffer.concat(zones.map(encodeShapeRecord));
  const { minLon, minLat, maxLon, maxLat } = SERVICE_AREA;
  const headerFields = [
    encodeIntegers(SHP_FILE_CODE, 0, 0, 0, 0, 0, (SHP_HEADER_BYTES + records.length) / WORD_BYTES).swap32(),
    encodeIntegers(SHP_VERSION, POLYGON_TYPE),
    encodeDoubles(minLon, minLat, maxLon, maxLat),
  ];
  return Buffer.concat([Buffer.concat(headerFields, SHP_HEADER_BYTES), records]);
}

function encodeTextFieldDescriptor(fieldName: string): Buffer {
  const descriptor = Buffer.alloc(DBF_BLOCK_BYTES);
  descriptor.write(fieldName);
  descriptor.write('C', 11);
  descriptor.writeUInt8(DBF_FIELD_BYTES, 16);
  return descriptor;
}

/** The `.dbf` file. Each record starts with its deletion flag, a space. */
export function encodeAttributes(zones: StandInZone[]): Buffer {
  const header = Buffer.concat([
    Buffer.alloc(DBF_BLOCK_BYTES),
    ...DBF_FIELD_NAMES.map(encodeTextFieldDescriptor),
    Buffer.of(DBF_HEADER_TERMINATOR),
  ]);
  header.writeUInt8(DBF_VERSION, 0);
  header.writeUInt32LE(zones.length, 4);
  header.writeUInt16LE(header.length, 8);
  header.writeUInt16LE(1 + DBF_FIELD_NAMES.length * DBF_FIELD_BYTES, 10);
  const records = zones.map(
    ({ code, name }) => ` ${code.padEnd(DBF_FIELD_BYTES)}${name.padEnd(DBF_FIELD_BYTES)}`,
  );
  return Buffer.concat([header, Buffer.from(records.join(''), 'latin1')]);
}
