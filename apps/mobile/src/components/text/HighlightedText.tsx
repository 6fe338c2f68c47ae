import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

/** Shows the first occurrence of `query` in bold. Use it inside a text component. */
export function HighlightedText({ text, query }: { text: string; query: string }): ReactNode {
  const searchTerm = query.trim().toLowerCase();
  const startIndex = text.toLowerCase().indexOf(searchTerm);
  if (searchTerm === '' || startIndex === -1) return text;

  const endIndex = startIndex + searchTerm.length;
  return (
    <>
      {text.slice(0, startIndex)}
      <Text style={styles.match}>{text.slice(startIndex, endIndex)}</Text>
      {text.slice(endIndex)}
    </>
  );
}

const styles = StyleSheet.create({ match: { fontWeight: '700' } });
