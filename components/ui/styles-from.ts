/** A style for each token, for a sheet. A browser then sets a class, which is quicker than a style made on the spot. */
export function stylesFrom<Name extends string, Token, Style>(
  tokens: Record<Name, Token>,
  styleOf: (token: Token) => Style,
): Record<Name, Style> {
  const named = Object.entries<Token>(tokens).map(([name, token]) => [name, styleOf(token)]);
  return Object.fromEntries(named) as Record<Name, Style>;
}
