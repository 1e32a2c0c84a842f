import fc from 'fast-check';
import { generateCode } from '../../utils/codeGeneration';
import { buildPoi } from '../support/builders';

test('a generated code has 8 characters and no look-alikes', () => {
  const randomNumbers = fc.double({ min: 0, max: 1, maxExcluded: true, noNaN: true });
  fc.assert(
    fc.property(fc.array(randomNumbers, { minLength: 8 }), (numbers) => {
      expect(generateCode([], () => numbers.pop())).toMatch(/^[^0ODQ1IL2Z5S6G8BUVa-z]{8}$/);
    }),
    { seed: 1 },
  );
});

test('a code that a POI has in another letter case is generated again', () => {
  const takenCode = generateCode([], () => 0.5);
  const numbers = [...Array(8).fill(0.5), ...Array(8).fill(0)];
  const pois = [buildPoi({ codeValue: takenCode.toLowerCase() })];
  expect(generateCode(pois, () => numbers.shift())).not.toBe(takenCode);
});
