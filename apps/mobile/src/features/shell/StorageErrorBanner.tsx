import { selectSyncSummary } from '@chalkline/sync';
import type { ReactElement } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Banner } from '@/components/ui';
import { useAppSelector } from '@/hooks/useAppStore';
import { useLocale } from '@/hooks/useLocale';
import { createThemedStyles, spacing } from '@/theme';

/** Stays below every screen for as long as writes to the device's storage fail. */
export function StorageErrorBanner(): ReactElement | null {
  const styles = useStyles();
  const { t } = useLocale();
  const hasStorageError = useAppSelector((state) => selectSyncSummary(state).hasStorageError);
  if (!hasStorageError) return null;
  return (
    <SafeAreaView edges={['bottom', 'left', 'right']} style={styles.container}>
      <Banner
        tone="danger"
        icon="content-save-alert-outline"
        message={t('common.errors.writeFailed')}
      />
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { padding: spacing.sm, backgroundColor: colors.background },
}));
