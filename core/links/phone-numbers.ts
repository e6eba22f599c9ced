import type { TextSpan } from '../model/reading';

export interface TextLink extends TextSpan {
  address: string;
}

const DIGIT_RUN = /(?<![\w/=#.:-])[+(]{0,2}\d(?:[ .()-]{0,3}\d(?!\d?(?::\d| ?[ap]m))){6,14}(?![\w/]|[.:-]\d)/gi;
/** International, with a trunk zero, or North American. */
const PHONE_SHAPE = /^\(?\+|^\(?0(\D*\d){8,10}$|^(1[ .-])?(\(\d{3}\) ?|\d{3}[.-])\d{3}[.-]\d{4}$/;
const DATE_SHAPE = /^\d{1,4}([.-])\d\d?\1\d{2,4}$/;
const PHONE_CUE = /\b(call|ring|phone|tel|telephone|mobile|cell|text|dial)\b\D{0,30}$/i;
const OTHER_CUE =
  /\b(id|ref|reference|code|passcode|pin|order|account|booking|invoice|policy|confirmation)\W*(no|number|is)?\W*$/i;
const CUE_CHARS = 40;

/** A reference or a meeting's id can look the same, so the words before a number count too. */
export function phoneNumbersIn(text: string): TextLink[] {
  return [...text.matchAll(DIGIT_RUN)].flatMap(({ 0: written, index: start }) => {
    const lead = text.slice(Math.max(0, start - CUE_CHARS), start).replace(/[^]*\n/, '');
    const isPhone = PHONE_SHAPE.test(written) || (PHONE_CUE.test(lead) && !DATE_SHAPE.test(written));
    const address = `tel:${written.replace('(0)', '').replace(/[^\d+]/g, '')}`;
    return isPhone && !OTHER_CUE.test(lead) ? { start, end: start + written.length, address } : [];
  });
}
