export function appendToGroup<Key, Value>(groups: Map<Key, Value[]>, key: Key, value: Value): void {
  const group = groups.get(key);
  if (group) {
    group.push(value);
  } else {
    groups.set(key, [value]);
  }
}

export function splitIntoChunks<Value>(values: Value[], chunkSize: number): Value[][] {
  return Array.from({ length: Math.ceil(values.length / chunkSize) }, (_, index) =>
    values.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

/** At most `maxCount` values, evenly spread and in order. */
export function sampleEvenly<Value>(values: Value[], maxCount: number): Value[] {
  const step = Math.ceil(values.length / maxCount);
  return values.filter((_, index) => index % step === 0);
}
