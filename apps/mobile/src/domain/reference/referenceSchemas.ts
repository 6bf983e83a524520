import * as v from 'valibot';

const homeFields = {
  /** The object's id when the reference last resolved. */
  id: v.string(),
  homeId: v.string(),
  homeName: v.string(),
  /** False if another object had the same description, in which case only `id` can match. */
  isUnique: v.boolean(),
};

const accessoryFields = {
  ...homeFields,
  accessoryId: v.string(),
  roomName: v.string(),
  accessoryName: v.string(),
  model: v.string(),
};

const serviceFields = {
  ...accessoryFields,
  serviceName: v.string(),
  serviceType: v.string(),
  /** Zero-based, among the accessory's services of `serviceType`. */
  serviceIndex: v.pipe(v.number(), v.integer(), v.minValue(0)),
};

const namedFields = { ...homeFields, name: v.string() };

export const referenceSchemas = {
  home: v.object({ kind: v.literal('home'), ...homeFields }),
  room: v.object({ kind: v.literal('room'), ...namedFields }),
  scene: v.object({ kind: v.literal('scene'), ...namedFields }),
  automation: v.object({ kind: v.literal('automation'), ...namedFields }),
  accessory: v.object({ kind: v.literal('accessory'), ...accessoryFields }),
  service: v.object({ kind: v.literal('service'), ...serviceFields }),
  characteristic: v.object({
    kind: v.literal('characteristic'),
    ...serviceFields,
    characteristicType: v.string(),
  }),
};

export type ReferenceKind = keyof typeof referenceSchemas;

/** An id, with the description that finds the same object after its id has changed. */
export type Reference<Kind extends ReferenceKind = ReferenceKind> = Extract<
  v.InferOutput<(typeof referenceSchemas)[ReferenceKind]>,
  { kind: Kind }
>;
