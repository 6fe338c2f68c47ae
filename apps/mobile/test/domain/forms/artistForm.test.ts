import { artistFormSchema } from '../../../src/domain/forms/artistForm';

test.each([
  [0, false],
  [1, true],
  [120, true],
  [121, false],
])('a name of %i characters between spaces is valid: %s', (length, expected) => {
  expect(artistFormSchema.isValidSync({ name: ` ${'x'.repeat(length)} ` })).toBe(expected);
});
