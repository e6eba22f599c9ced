import { codeIn, emailSchema } from './sign-in';

test.each([
  ['12', '12'],
  ['012 345', '012345'],
  ['012-345\n', '012345'],
  ['０１２３４５', '012345'],
  ['12012345', '012345'],
  ['Your Dayleaf sign-in code is 012345.\n\nIt works once, for the next 10 minutes.', '012345'],
])('the code in %j is %s', (typed, code) => expect(codeIn(typed)).toBe(code));

test.each([
  [' Sam.Lee+School@Example.CO.UK\u00A0', 'sam.lee+school@example.co.uk'],
  ["o'brien@example.ie", "o'brien@example.ie"],
  ['sam@example', undefined],
  ['sam@example..com', undefined],
])('the address %j is %s', (typed, address) => expect(emailSchema.safeParse(typed).data).toBe(address));
