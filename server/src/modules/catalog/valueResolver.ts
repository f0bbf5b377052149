import { LAND_TYPES, PLACE_KINDS } from '../places/tables.js';
import type { Manifest } from './manifest.js';
import { normalizeKey, normalizeValue } from './text.js';

/** The fields that hold a list, with the separator between the items of a list given as text. */
const LIST_SEPARATORS: Record<string, RegExp> = {
  activities: /[|;,]/,
  // A URL may itself contain these characters, so they separate only before another URL.
  photos: /[|;, ]+(?=https?:\/\/|\/)/,
};

/** Without a value mapping, the keys of these fields map to themselves and all else is unmapped. */
const IDENTITY_MAPPINGS: Manifest['valueMappings'] = {
  kind: Object.fromEntries(PLACE_KINDS.map((kind) => [kind, kind])),
  type: Object.fromEntries(LAND_TYPES.map((type) => [type, type])),
};

interface ResolvedValues {
  /** A field with neither a value nor a default is undefined. */
  values: Record<string, unknown>;
  /** The fields that have a value without an entry in their value mapping. */
  unmappedFields: string[];
}

/** Returns the items of a list field as an array, and undefined for any empty value. */
export function normalizeFieldValue(field: string, rawValue: unknown): unknown {
  const value = normalizeValue(rawValue);
  const separator = LIST_SEPARATORS[field];
  if (!separator) {
    return value ?? undefined;
  }
  const items = (typeof value === 'string' ? value.split(separator) : [value].flat(2))
    .map(normalizeValue)
    .filter((item) => item !== null);
  return items.length > 0 ? items : undefined;
}

/** Creates the function that applies a manifest's `valueMappings` and `defaults` to a row. */
export function createValueResolver({
  columnMappings,
  valueMappings,
  defaults,
}: Manifest): (rawValues: Record<string, unknown>) => ResolvedValues {
  const rules = Object.keys({ ...columnMappings, ...defaults }).map((field) => {
    const mapping = valueMappings[field] ?? IDENTITY_MAPPINGS[field];
    const defaultValue = normalizeFieldValue(field, defaults[field]);
    return { field, defaultValue, translateValue: mapping && createTranslator(mapping) };
  });

  return (rawValues) => {
    const resolved: ResolvedValues = { values: {}, unmappedFields: [] };
    for (const { field, defaultValue, translateValue } of rules) {
      let value = normalizeFieldValue(field, rawValues[field]);
      if (translateValue && value !== undefined) {
        const items = [value].flat().map(translateValue);
        if (items.includes(undefined)) {
          resolved.unmappedFields.push(field);
        }
        value = normalizeFieldValue(field, Array.isArray(value) ? items : items[0]);
      }
      resolved.values[field] = value ?? defaultValue;
    }
    return resolved;
  };
}

/** Prefers an exact match, then ignores case and spacing. */
function createTranslator(mapping: Record<string, unknown>): (value: unknown) => unknown {
  const entries = Object.entries(mapping);
  const exactMapping = new Map(entries);
  const normalizedMapping = new Map(entries.map(([key, target]) => [normalizeKey(key), target]));
  return (value) =>
    exactMapping.get(String(value)) ?? normalizedMapping.get(normalizeKey(String(value)));
}
