import { createContext, useCallback, useContext, useState, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { BUTTON_HEIGHT, radii, spacing } from '@/lib/theme/tokens';

import { announceOnIos } from './live-region';

const DURATION_MS = 5000;

interface SnackbarAction {
  label: string;
  onPress: () => void;
}

type ShowSnackbar = (message: string, action?: SnackbarAction) => void;

const SnackbarContext = createContext<ShowSnackbar | null>(null);

export function useSnackbar(): ShowSnackbar {
  const showSnackbar = useContext(SnackbarContext);
  if (!showSnackbar) {
    throw new Error('useSnackbar requires a SnackbarProvider');
  }
  return showSnackbar;
}

export function SnackbarProvider({ children }: PropsWithChildren) {
  const [content, setContent] = useState<{
    id: number;
    message: string;
    action?: SnackbarAction;
  }>();
  const [isVisible, setIsVisible] = useState(false);

  const showSnackbar = useCallback<ShowSnackbar>((message, action) => {
    setContent((previous) => ({ id: (previous?.id ?? 0) + 1, message, action }));
    setIsVisible(true);
    announceOnIos(message);
  }, []);

  return (
    <SnackbarContext value={showSnackbar}>
      {children}
      {content && (
        <Snackbar
          // A new key restarts the timer for each message.
          key={content.id}
          visible={isVisible}
          duration={DURATION_MS}
          action={content.action}
          onDismiss={() => setIsVisible(false)}
          wrapperStyle={styles.wrapper}
          style={styles.snackbar}
        >
          {content.message}
        </Snackbar>
      )}
    </SnackbarContext>
  );
}

const styles = StyleSheet.create({
  // Clears the tab bar and a pinned footer button.
  wrapper: { bottom: BUTTON_HEIGHT + spacing.lg },
  snackbar: { marginHorizontal: spacing.lg, borderRadius: radii.medium },
});
