import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, radius, sizes, spacing } from '@/theme';
import { Banner } from './ui';

const TOAST_DURATION_MS = 3_500;

type ToastTone = 'success' | 'warning' | 'danger';
type ShowToast = (message: string, tone?: ToastTone) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useToast requires a ToastHost ancestor');
  return showToast;
}

/** Shows one short message at a time over the header, where it hides no student and blocks no tap. */
export function ToastHost({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string; tone: ToastTone } | null>(null);
  const showToast: ShowToast = (message, tone = 'success') => setToast({ message, tone });

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View style={[styles.overlay, { top: insets.top + spacing.md }]}>
          <View style={styles.toast}>
            <Banner
              {...toast}
              icon={toast.tone === 'success' ? 'check-circle-outline' : undefined}
            />
          </View>
        </View>
      )}
    </ToastContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    width: '100%',
    maxWidth: sizes.sheetMaxWidth,
    borderRadius: radius.md,
    backgroundColor: colors.card,
  },
}));
