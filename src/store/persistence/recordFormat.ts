import * as v from 'valibot';

export interface Migration {
  description: string;
  migrate: (data: unknown) => unknown;
}

/** A family of stored values. Each is kept under the key `<name>/<id>` as `{ version, data }`. */
export interface RecordFormat<Data> {
  name: string;
  /** Describes the current version. */
  schema: v.GenericSchema<Data>;
  /** `migrations[i]` upgrades version `i + 1`, so the current version is the length plus one. */
  migrations: Migration[];
}

export type DecodedRecord<Data> =
  | { status: 'valid'; data: Data }
  | { status: 'invalid' }
  /** Written by a later release. */
  | { status: 'newer' };

const envelopeSchema = v.object({
  version: v.pipe(v.number(), v.integer(), v.minValue(1)),
  data: v.unknown(),
});

export function encodeRecord<Data>(format: RecordFormat<Data>, data: Data): string {
  return JSON.stringify({ version: format.migrations.length + 1, data });
}

export function decodeRecord<Data>(format: RecordFormat<Data>, text: string): DecodedRecord<Data> {
  try {
    const { version, data } = v.parse(envelopeSchema, JSON.parse(text));
    if (version > format.migrations.length + 1) {
      return { status: 'newer' };
    }
    const migrations = format.migrations.slice(version - 1);
    const currentData = migrations.reduce((value, { migrate }) => migrate(value), data);
    return { status: 'valid', data: v.parse(format.schema, currentData) };
  } catch {
    return { status: 'invalid' };
  }
}
