import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

/** Holds a skeleton or an EmptyState in a Screen that does not scroll, where large text overflows. */
export function StateScrollView({ children }: PropsWithChildren) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
