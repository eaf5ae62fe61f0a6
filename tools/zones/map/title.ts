import { InputError } from '../../../cli/inputError';
import type { Side } from '../lines';
import { nameKey, toCyrillic } from '../spelling';

/**
 * Splits "Вакарел - Ихтиман" into its two cameras. A place name may hold a hyphen of its own, so
 * the dash between the two is the one that stands out most.
 * @param knownNames the `nameKey` of every camera that is already known
 */
export function splitTitle(title: string, knownNames: ReadonlySet<string>): Record<Side, string> {
  const [best, second] = [...title.matchAll(/( ?)(\p{Dash}+)( ?)/gu)]
    .map(({ 0: whole, 1: before, 2: dash = '', 3: after, index }) => {
      const names = [title.slice(0, index), title.slice(index + whole.length)] as const;
      /** From the strongest sign to the weakest. Each counts 0 to 2. */
      const signs = [
        [before, after].filter(Boolean).length,
        Number(!/^[-‐]$/.test(dash)),
        names.filter((name) => knownNames.has(nameKey(name))).length,
        Number(/^\p{Lu}/u.test(names[1])),
      ];
      return { names, score: signs.reduce((score, sign) => score * 3 + sign) };
    })
    .filter(({ names }) => names.every(nameKey))
    .sort((a, b) => b.score - a.score);

  if (!best) throw new InputError('its name is not two cameras with a dash between them');
  if (best.score === second?.score) {
    throw new InputError('cannot tell which dash parts its two cameras; add a name correction');
  }
  return { from: toCyrillic(best.names[0]), to: toCyrillic(best.names[1]) };
}
