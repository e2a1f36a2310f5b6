/** Returns the version with the latest `effectiveFrom` on or before `date`. */
export function findVersionInForce<Version extends { effectiveFrom: string }>(
  versions: readonly Version[],
  date: string,
): Version | undefined {
  let latest: Version | undefined;
  for (const version of versions) {
    const isLater = !latest || version.effectiveFrom > latest.effectiveFrom;
    if (version.effectiveFrom <= date && isLater) latest = version;
  }
  return latest;
}
