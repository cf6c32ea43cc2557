import * as v from "valibot";

type Groups = Record<string, v.ObjectEntries>;
type Intersection<U> = (U extends unknown ? (member: U) => void : never) extends (all: infer I) => void ? I : never;
type Output<E> = { [K in keyof E]: E[K] extends v.GenericSchema ? v.InferOutput<E[K]> : never };
type ValueOf<G extends Groups> = Output<{ id: typeof id } & Intersection<G[keyof G]>>;

interface Relations<Value> {
  /** The field that names the record holding this one. Copying or erasing the holder takes this one along. */
  parent?: keyof Value & string;
  /** Fields that name other records without which this one means nothing. */
  refs?: readonly (keyof Value & string)[];
  /** The keys of the files that the record uses. */
  media?: (value: Value) => (string | null)[];
  /** What differs in a copy, applied after its ids were changed. */
  copied?: (copy: Value) => Partial<Value>;
  /** Groups that the app fills in by itself. They are nobody's work, so they do not stand in the way of undo. */
  derived?: readonly string[];
  /** Written once and read on demand: never copied, undone or held in memory. */
  archive?: boolean;
}

export interface Declaration<Value> extends Relations<Value> {
  /** Accepts fields that it does not know, so that a record from a newer release passes through whole. */
  schema: v.GenericSchema<unknown, Value>;
  /** The fields of each group. A group has its own stamp and is settled on its own when devices disagree. */
  groups: Record<string, readonly string[]>;
}

export type Declared<D> = D extends Declaration<infer Value> ? Value : never;

/** Declares a record type. Storage, undo, sync, backup, erasing and copying all work from this. */
export function declareRecord<G extends Groups>(groups: G, relations: Relations<ValueOf<G>> = {}): Declaration<ValueOf<G>> {
  const schema: v.GenericSchema = v.looseObject(Object.assign({ id }, ...Object.values(groups)));
  return {
    ...relations,
    schema: schema as v.GenericSchema<unknown, ValueOf<G>>,
    groups: Object.fromEntries(Object.entries(groups).map(([name, fields]) => [name, Object.keys(fields)])),
  };
}

/** Ids and file keys become document names and file names, so they hold nothing that a path would read. */
export const id = v.pipe(v.string(), v.regex(/^[A-Za-z0-9][\w.-]{0,199}$/));
export const finite = v.pipe(v.number(), v.finite());
export const between = (min: number, max: number): v.GenericSchema<number> =>
  v.pipe(v.number(), v.minValue(min), v.maxValue(max));
export const wholeBetween = (min: number, max: number): v.GenericSchema<number> => v.pipe(between(min, max), v.integer());
/** Milliseconds since 1970. */
export const instant = between(-8.64e15, 8.64e15);
export const box = { x: finite, y: finite, width: v.pipe(finite, v.gtValue(0)), height: v.pipe(finite, v.gtValue(0)) };
