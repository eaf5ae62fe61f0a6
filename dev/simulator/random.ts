import { randomLcg, randomNormal } from 'd3-random';

export interface Random {
  between: (low: number, high: number) => number;
  chance: (probability: number) => boolean;
  normal: (deviation: number) => number;
  oneOf: <T>(first: T, ...others: T[]) => T;
}

export function createRandom(seed: number): Random {
  // The generator's first numbers follow its seed closely, so neighbouring seeds are spread first.
  const uniform = randomLcg(Math.abs(Math.sin(seed + 1) * 1e6) % 1);
  const normal = randomNormal.source(uniform)();
  return {
    between: (low, high) => low + (high - low) * uniform(),
    chance: (probability) => uniform() < probability,
    normal: (deviation) => normal() * deviation,
    oneOf: (...choices) => choices[Math.floor(uniform() * choices.length)] as (typeof choices)[0],
  };
}
