import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Platform, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, FormScrollView, IconButton, Row, Text } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { createThemedStyles, radius, sizes, spacing } from '@/theme';
import { useCloseSheet } from './sheetContext';

interface SheetProps {
  title: string;
  message?: string;
  children?: ReactNode;
  /** Buttons pinned below the scrolling content, one above the other. */
  footer?: ReactNode;
  /** Replaces closing on the backdrop, the close button and Android's back button. */
  onDismiss?: () => void;
}

/** The frame of a bottom sheet. Open the component that renders it with `useSheets().open`. */
export function Sheet({ title, message, children, footer, onDismiss }: SheetProps): ReactElement {
  const styles = useStyles();
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  const closeSheet = useCloseSheet();
  const dismiss = onDismiss ?? closeSheet;

  const handleBackPress = useEffectEvent(() => {
    dismiss();
    return true;
  });
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  return (
    <View style={[styles.backdrop, { paddingTop: insets.top + spacing.xl }]}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => dismiss()}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        entering={FadeInDown.duration(160)}
        onAccessibilityEscape={dismiss}
        style={[styles.sheet, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        <Row style={styles.header}>
          <Column fill>
            <Text role="heading" variant="title">
              {title}
            </Text>
          </Column>
          <IconButton icon="close" variant="plain" label={t('common.close')} onPress={dismiss} />
        </Row>
        <FormScrollView contentContainerStyle={styles.content}>
          {message ? <Text color="textSecondary">{message}</Text> : null}
          {children}
        </FormScrollView>
        {footer && (
          <Column gap="sm" style={styles.footer}>
            {footer}
          </Column>
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.sheetMaxWidth,
    alignSelf: 'center',
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
  },
  header: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  content: { paddingHorizontal: spacing.lg, gap: spacing.lg },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
}));
