import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';
import { v4 as idFromBytes } from 'uuid';

/** Every choice in a schedule comes from here, so its seed repeats it. */
export function newDice(seed) {
  const generator = mersenne(seed);
  const below = limit => uniformInt(generator, 0, limit - 1);
  return {
    below,
    chance: percent => below(100) < percent,
    pick: options => (options.length > 0 ? options[below(options.length)] : undefined),
    id: () => idFromBytes({ random: Uint8Array.from({ length: 16 }, () => below(256)) }),
  };
}
