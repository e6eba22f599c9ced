import { find } from 'linkifyjs';
import { touchesAny } from '../model/spans';
import { isOpenable } from './addresses';
import { phoneNumbersIn, type TextLink } from './phone-numbers';

/** The web and mail addresses and phone numbers in a text, in order. */
export function linksIn(text: string): TextLink[] {
  const written = find(text, { defaultProtocol: 'https' }).map(({ start, end, href }) => ({
    start,
    end,
    address: href,
  }));
  const phones = phoneNumbersIn(text).filter((phone) => !touchesAny(written, phone));
  return [...written, ...phones]
    .filter(({ address }) => isOpenable(address))
    .sort((left, right) => left.start - right.start);
}
