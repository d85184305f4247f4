import { randomInt } from 'node:crypto';

/** Easy to type on a phone, and without the homoglyphs 0, o, 1, i and l. */
const PASSWORD_ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789';

/** Returns 12 random characters (59 bits) in three groups. */
export function generatePassword(): string {
  const pickCharacter = (): string => PASSWORD_ALPHABET.charAt(randomInt(PASSWORD_ALPHABET.length));
  return 'xxxx-xxxx-xxxx'.replace(/x/g, pickCharacter);
}
