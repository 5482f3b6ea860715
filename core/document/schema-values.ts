import * as v from 'valibot';

// The ranges are far wider than any screen allows, so that whatever the app writes is read back.
const MAX_MAGNITUDE = 1e9;
const MIN_POSITIVE_NUMBER = 1e-9;
const MAX_PRINT_SIZE = 1000;

const ID_PATTERN = /^[\w-]{1,100}$/;
const COLOUR_PATTERN = /^#[0-9a-f]{6}$/i;
const FILE_NAME_PATTERN = /^(?!\.)[^<>:"/\\|?*%#\u0000-\u001f]{1,120}$/;

/** Ids are used as directory names and as object keys, where "constructor" would find a function. */
export function isValidId(value: unknown): value is string {
  return typeof value === 'string' && ID_PATTERN.test(value) && !(value in Object.prototype);
}

/** One `v.custom` is several times faster than the equivalent `v.pipe` without a JIT. */
export function createRangeSchema(minimum: number, maximum: number) {
  return v.custom<number>(
    (value) => typeof value === 'number' && value >= minimum && value <= maximum,
  );
}

export function createIntegerSchema(minimum: number, maximum: number) {
  return v.pipe(createRangeSchema(minimum, maximum), v.integer());
}

export const idSchema = v.custom<string>(isValidId);
export const numberSchema = createRangeSchema(-MAX_MAGNITUDE, MAX_MAGNITUDE);
export const nonNegativeNumberSchema = createRangeSchema(0, MAX_MAGNITUDE);
export const positiveNumberSchema = createRangeSchema(MIN_POSITIVE_NUMBER, MAX_MAGNITUDE);
export const scaleSchema = createRangeSchema(1, MAX_MAGNITUDE);

/** Millimetres or points. */
export const printSizeSchema = createRangeSchema(0.01, MAX_PRINT_SIZE);
export const printGapSchema = createRangeSchema(0, MAX_PRINT_SIZE);

export const colourSchema = v.pipe(v.string(), v.regex(COLOUR_PATTERN));

export const timestampSchema = v.pipe(
  v.string(),
  v.check((text) => !Number.isNaN(Date.parse(text))),
);

/** One path segment, and never one of the JSON files that share the image's directory. */
export const imageNameSchema = v.pipe(
  v.string(),
  v.regex(FILE_NAME_PATTERN),
  v.check((name) => !name.toLowerCase().endsWith('.json')),
);

export const pointSchema = v.looseObject({ x: numberSchema, y: numberSchema });

export const sizeSchema = v.looseObject({
  width: nonNegativeNumberSchema,
  height: nonNegativeNumberSchema,
});

export const rectSchema = v.looseObject({ ...pointSchema.entries, ...sizeSchema.entries });
