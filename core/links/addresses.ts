import { LIMITS } from '../model/limits';

/** Users' text can hold any address, and only these kinds are ever opened. */
export function isOpenable(address: string): boolean {
  return /^(https?:\/\/|mailto:|tel:\+?\d+$)/i.test(address);
}

/** What was typed as a web address, with or without its "https://". Null if it is none. */
export function webAddressOf(typed: string): string | null {
  const text = typed.trim();
  const address = /^[^\s/:@]+\.[^\s\d/:@.]{2,}(:\d+)?([/?#]\S*)?$/.test(text) ? `https://${text}` : text;
  return /^https?:\/\/\S/i.test(address) && address.length <= LIMITS.linkChars ? address : null;
}
