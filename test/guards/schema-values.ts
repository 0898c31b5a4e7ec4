import { z } from 'zod';

export const shapeOf = (schema) => z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });

const branchOf = (shape) => (shape.anyOf ? branchOf(shape.anyOf[0]) : shape);
const typeOf = (shape) => [shape.type].flat()[0];

/** The smallest value of this shape, with `known` values by field name. */
export function sampleOf(union, known, name) {
  const shape = branchOf(union);
  if (name in known) return known[name];
  if (shape.enum) return shape.enum[0];
  switch (typeOf(shape)) {
    case 'object':
      return Object.fromEntries(
        (shape.required ?? []).map((key) => [key, sampleOf(shape.properties[key], known, key)]),
      );
    case 'array':
      return shape.minItems ? [sampleOf(shape.items, known)] : [];
    case 'boolean':
      return true;
    case 'integer':
    case 'number':
      return shape.minimum ?? 1;
    default:
      return shape.format === 'uuid' ? crypto.randomUUID() : 'Sample text';
  }
}

/** Every place in a value that can be filled, the optional ones too, as `{path, type, format}`. */
export function slotsOf(union, value, path) {
  const shape = branchOf(union);
  const type = typeOf(shape) ?? typeof value;
  const inner = (key, innerShape = {}) => slotsOf(innerShape, value?.[key], [...path, key]);
  const own = { path, type, format: shape.format };
  if (type === 'array') return [own, ...inner(0, shape.items)];
  if (type !== 'object') return [own];
  return [own, ...Object.keys({ ...shape.properties, ...value }).flatMap((key) => inner(key, shape.properties?.[key]))];
}

/** A copy of `value` with one place filled. */
export function withSlot(value, [key, ...rest], content) {
  if (key === undefined) return content;
  const copy = typeof key === 'number' ? [...(value ?? [])] : { ...value };
  return Object.assign(copy, { [key]: withSlot(value?.[key], rest, content) });
}
