import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';
import { v4 as idFromBytes } from 'uuid';

/** Every choice in a simulation or a benchmark comes from here, so its seed repeats it. */
export function newDice(seed: number) {
  const generator = mersenne(seed);
  const between = (min: number, max: number) => uniformInt(generator, min, max);
  const below = (limit: number) => between(0, limit - 1);
  return {
    between,
    below,
    chance: (percent: number) => below(100) < percent,
    pick: <Option>(options: readonly Option[]) =>
      options[options.length && below(options.length)] as Option,
    id: () => idFromBytes({ random: new Uint8Array(16).map(() => below(256)) }),
  };
}

export type Dice = ReturnType<typeof newDice>;
