/** Positive if `a` is the newer. Parts compare as numbers, so 2026.10.1 is newer than 2026.9.2. */
export function compareVersions(a: { version: string }, b: { version: string }): number {
  const partsA = a.version.split('.');
  const partsB = b.version.split('.');
  for (let index = 0; index < Math.max(partsA.length, partsB.length); index++) {
    const difference = Number(partsA[index] ?? 0) - Number(partsB[index] ?? 0);
    if (difference !== 0) return difference;
  }
  return 0;
}
