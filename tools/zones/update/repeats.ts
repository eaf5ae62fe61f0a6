import { compare } from './compare';
import { InputError, quote } from '../../../cli/inputError';
import { alignedWith } from '../lines';
import { keyOf, type MapSection } from '../map/officialMap';

/** A section may be drawn twice, as once for each direction, if both drawings say the same. */
export function withoutRepeats(sections: readonly MapSection[]): MapSection[] {
  const byKey = new Map<string, MapSection>();
  for (const section of sections) {
    const first = byKey.get(keyOf(section));
    if (!first) {
      byKey.set(keyOf(section), section);
      continue;
    }
    const { names } = first;
    const line = alignedWith(section.line, first.line);
    const [conflict] = compare(first, { ...section, names, line });
    if (conflict) {
      const title = quote(`${names.from} - ${names.to}`);
      throw new InputError(
        `section ${title} is drawn twice, and the two differ (${conflict.kind}: ${conflict.detail})`,
      );
    }
  }
  return [...byKey.values()];
}
