import * as v from 'valibot';

const idSchema = v.union([v.number(), v.string()]);

/** Metadata of the wrong type is treated as absent, as HomeKit does. */
const optionalNumberSchema = v.fallback(v.nullish(v.number(), null), null);
const optionalStringSchema = v.fallback(v.nullish(v.string(), null), null);
const optionalNumbersSchema = v.fallback(v.nullish(v.array(v.number()), null), null);

const characteristicSchema = v.object({
  iid: idSchema,
  type: idSchema,
  format: optionalStringSchema,
  perms: v.nullish(v.array(v.string()), []),
  description: optionalStringSchema,
  value: v.fallback(v.nullish(v.union([v.number(), v.boolean(), v.string()]), null), null),
  minValue: optionalNumberSchema,
  maxValue: optionalNumberSchema,
  minStep: optionalNumberSchema,
  unit: optionalStringSchema,
  'valid-values': optionalNumbersSchema,
  'valid-values-range': optionalNumbersSchema,
});

const serviceSchema = v.object({
  iid: idSchema,
  type: idSchema,
  primary: v.nullish(v.union([v.boolean(), v.number()]), false),
  characteristics: v.nullish(v.array(characteristicSchema), []),
});

const accessorySchema = v.object({ aid: idSchema, services: v.array(serviceSchema) });

/** The response of a HAP accessory server to `GET /accessories`. */
export const hapDocumentSchema = v.object({ accessories: v.array(accessorySchema) });

export type HapCharacteristic = v.InferOutput<typeof characteristicSchema>;
export type HapService = v.InferOutput<typeof serviceSchema>;
export type HapAccessory = v.InferOutput<typeof accessorySchema>;
