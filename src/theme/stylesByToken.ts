import { StyleSheet, type TextStyle } from 'react-native';

/** A style for each token, made once: a browser works out an inline style anew at every redraw. */
export const stylesByToken = <Name extends string, Token>(
  tokens: Record<Name, Token>,
  styleOf: (token: Token) => TextStyle,
) =>
  StyleSheet.create(
    Object.fromEntries(
      Object.entries<Token>(tokens).map(([name, token]) => [
        name,
        styleOf(token),
      ]),
    ) as Record<Name, TextStyle>,
  );
