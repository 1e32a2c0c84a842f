// Generates code values, and finds the POI whose code a new one could be confused with.
import { foldCode } from './codePayload';

// Without look-alikes (0 O D Q, 1 I L, 2 Z, 5 S, 6 G, 8 B, U V), and without vowels, so no words.
const CODE_ALPHABET = '3479CFHJKMNPRTWX';
const CODE_LENGTH = 8;

/** Compares as loosely as Scan does, so that a typed code never fits two POIs. */
export function findCodeOwner(pois, codeValue) {
  const foldedCode = foldCode(codeValue);
  return pois.find((poi) => foldCode(poi.codeValue) === foldedCode);
}

/** Returns a code that none of `pois` has. */
export function generateCode(pois, getRandom = Math.random) {
  const pickCharacter = () => CODE_ALPHABET[Math.floor(getRandom() * CODE_ALPHABET.length)];
  const codeValue = Array.from({ length: CODE_LENGTH }, pickCharacter).join('');
  return findCodeOwner(pois, codeValue) ? generateCode(pois, getRandom) : codeValue;
}
