/** A JSON object that maps each replica's id to its number of edits of one record. */
export type VersionVector = string;

type EditCounts = Record<string, number>;

/** Returns true when `version` includes every edit of `other`. */
export function includesVersion(version: VersionVector, other: VersionVector): boolean {
  if (version === other) return true;
  const editCounts: EditCounts = JSON.parse(version);
  return Object.entries<number>(JSON.parse(other)).every(
    ([replicaId, editCount]) => (editCounts[replicaId] ?? 0) >= editCount,
  );
}

/** Returns the version of an edit by `replicaId` that builds on both `first` and `second`. */
export function mergeVersions(
  first: VersionVector,
  second: VersionVector,
  replicaId: string,
): VersionVector {
  const merged: EditCounts = JSON.parse(first);
  for (const [id, editCount] of Object.entries<number>(JSON.parse(second))) {
    merged[id] = Math.max(merged[id] ?? 0, editCount);
  }
  merged[replicaId] = (merged[replicaId] ?? 0) + 1;
  return JSON.stringify(merged);
}
