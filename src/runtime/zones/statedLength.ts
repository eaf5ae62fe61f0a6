import type { Zone } from '@/engine';

const MAX_UNREMARKED_SHARE = 0.005;

/** The agency's stated length, where it differs enough from the line's to move an average. */
export const differingStatedLengthM = ({
  lengthM,
  statedLengthM = lengthM,
}: Pick<Zone, 'lengthM' | 'statedLengthM'>): number | undefined =>
  Math.abs(statedLengthM / lengthM - 1) > MAX_UNREMARKED_SHARE ? statedLengthM : undefined;
