/** A cached translation is sealed with its original, so that a deleted message does not live on as its translation. */
import { createCipheriv, createDecipheriv, createHmac, randomBytes } from 'node:crypto';

const algorithm = 'aes-256-ctr';
const saltBytes = 16;

const keyOf = (original: string, salt: Uint8Array) => createHmac('sha256', salt).update(original).digest();

export function seal(text: string, original: string): Uint8Array {
  const salt = randomBytes(saltBytes);
  return Buffer.concat([salt, createCipheriv(algorithm, keyOf(original, salt), salt).update(text)]);
}

export function unseal(sealed: Uint8Array, original: string): string {
  const salt = sealed.subarray(0, saltBytes);
  return createDecipheriv(algorithm, keyOf(original, salt), salt).update(sealed.subarray(saltBytes)).toString();
}
