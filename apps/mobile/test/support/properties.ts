import fc from 'fast-check';

/** Takes the arguments of `fc.property`, and generates the same cases in every run. */
export function assertProperty(...propertyArguments) {
  fc.assert(fc.property(...propertyArguments), { seed: 20_230_610 });
}

/** Uniformly distributed, unlike `fc.double`, which favors values near zero. */
export function createDecimalArbitrary(min, max) {
  return fc.integer({ min: min * 1000, max: max * 1000 }).map((value) => value / 1000);
}
