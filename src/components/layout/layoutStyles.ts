import { StyleSheet } from 'react-native';

export const layoutStyles = StyleSheet.create({
  flexible: { flex: 1 },
  shrinkable: { flexShrink: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  /** For a row whose two ends move onto separate lines when text is large. */
  wrappingRow: { flexWrap: 'wrap', justifyContent: 'space-between' },
});
