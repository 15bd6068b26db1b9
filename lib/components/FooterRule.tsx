import { StyleSheet } from 'react-native';

import { Divider } from './Divider';

/** Marks the edge where scrolling content passes under a pinned footer. It takes no height. */
export function FooterRule() {
  return <Divider style={styles.rule} />;
}

const styles = StyleSheet.create({
  rule: { marginTop: -1 },
});
