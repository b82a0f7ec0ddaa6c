import { createContext, type ReactNode, useContext, useEffect, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { ThemedText } from './ThemedText';

const TOAST_DURATION_MS = 4000;

const ToastContext = createContext<((message: string) => void) | null>(null);

export function ToastProvider({ children }: { children: ReactNode }) {
  const [message, setMessage] = useState<string | null>(null);

  // The keyboard would cover the toast.
  useEffect(() => {
    if (message !== null) Keyboard.dismiss();
  }, [message]);

  return (
    <ToastContext value={setMessage}>
      {children}
      {message !== null && (
        <Snackbar
          key={message}
          visible
          duration={TOAST_DURATION_MS}
          onDismiss={() => setMessage(null)}
          wrapperStyle={styles.toast}
          pointerEvents="none"
        >
          <ThemedText color="inverse">{message}</ThemedText>
        </Snackbar>
      )}
    </ToastContext>
  );
}

/** Returns a function that shows a short confirmation, which outlives the current screen. */
export function useToast(): (message: string) => void {
  const showToast = useContext(ToastContext);
  if (!showToast) throw new Error('useToast requires a ToastProvider');
  return showToast;
}

// Clear of a footer button that stands above the tab bar.
const styles = StyleSheet.create({ toast: { bottom: 136 } });
