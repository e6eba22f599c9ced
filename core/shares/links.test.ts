import fc from 'fast-check';
import { firstLinkIn, textOfShareLink } from './links';

test.each([
  ['dayleaf://share?text=Dentist+at+9', 'Dentist at 9'],
  ['dayleaf:///share?text=Dentist%20at%209', 'Dentist at 9'],
  ['https://plan.example/share/?text=50% off Friday', '50% off Friday'],
  [
    'https://plan.example/share?title=Fair&text=Fair+on+Saturday&url=https://a.example',
    'Fair on Saturday\nhttps://a.example',
  ],
  ['dayleaf://share', ''],
  ['dayleaf://item/share?text=x', null],
  ['https://share/?text=x', null],
  ['not an address', null],
])('%s carries %j', (address, text) => {
  expect(textOfShareLink(address)).toBe(text);
});

test('any text comes through a share link unchanged', () => {
  const survives = (text) => textOfShareLink(`dayleaf://share?text=${encodeURIComponent(text)}`) === text.trim();
  fc.assert(fc.property(fc.string({ unit: 'grapheme' }), survives), { seed: 6 });
});

test.each([
  ['Sign up (https://club.example/gala?id=4).', 'https://club.example/gala?id=4'],
  ['javascript:alert(1) file:///notes.txt', null],
  [`https://club.example/${'a'.repeat(2000)}`, null],
])('only a web address that an item can hold is a share’s link (%#)', (text, link) => {
  expect(firstLinkIn(text)).toBe(link);
});
