/** A seeded generator (mulberry32). */
export function createRandom(seed) {
  let state = seed;

  function drawFraction() {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  }

  /** Both bounds are inclusive. */
  const drawInteger = (min, max) => min + Math.floor(drawFraction() * (max - min + 1));

  /** Returns undefined for an empty list. */
  const drawItem = (items) => items[drawInteger(0, items.length - 1)];

  return {
    drawInteger,
    drawItem,
    drawBoolean: (probability = 0.5) => drawFraction() < probability,
    drawWeightedKey: (weights) =>
      drawItem(Object.entries(weights).flatMap(([key, weight]) => Array(weight).fill(key))),
  };
}
