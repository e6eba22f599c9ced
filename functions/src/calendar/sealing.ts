import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { unlessMalformed } from '@/core/model/parsing';
import { required } from '../shared/settings';
import { TOKEN_KEY } from './settings';

const CIPHER = 'aes-256-gcm';

export interface Tokens {
  access_token?: string | null;
  refresh_token: string;
}

export interface SealedTokens {
  nonce: Buffer;
  data: Buffer;
  tag: Buffer;
}

const key = (): Buffer => Buffer.from(required(TOKEN_KEY), 'hex');

export function seal({ access_token, refresh_token }: Tokens): SealedTokens {
  const nonce = randomBytes(12);
  const cipher = createCipheriv(CIPHER, key(), nonce);
  const data = Buffer.concat([cipher.update(JSON.stringify({ access_token, refresh_token })), cipher.final()]);
  return { nonce, data, tag: cipher.getAuthTag() };
}

/** Null for tokens sealed under a key that has since been replaced. */
export function unseal({ nonce, data, tag }: SealedTokens): Tokens | null {
  const decipher = createDecipheriv(CIPHER, key(), nonce, { authTagLength: 16 }).setAuthTag(tag);
  return unlessMalformed(() => JSON.parse(Buffer.concat([decipher.update(data), decipher.final()]).toString())) ?? null;
}
