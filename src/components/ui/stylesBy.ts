import { StyleSheet, type TextStyle } from 'react-native';

/** A registered style for each of the theme's tokens. A browser applies these far faster than inline ones. */
export const stylesBy = <Name extends string, Token, Style extends TextStyle>(
  tokens: Record<Name, Token>,
  styleOf: (token: Token) => Style,
) =>
  StyleSheet.create(
    Object.fromEntries(
      Object.entries<Token>(tokens).map(([name, token]) => [name, styleOf(token)]),
    ),
  ) as Record<Name, Style>;
