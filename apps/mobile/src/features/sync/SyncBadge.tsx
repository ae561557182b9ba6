import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, Touchable } from '@/components/ui';
import { useAppSelector } from '@/hooks/useAppStore';
import { useLocale } from '@/hooks/useLocale';
import { sizes } from '@/theme';
import { selectSyncStatus, SYNC_STATUS_STYLES } from './syncStatus';

export function SyncBadge(): ReactElement {
  const { t } = useLocale();
  const status = useAppSelector(selectSyncStatus);
  const label = t(`sync.badge.${status}`);
  return (
    <Touchable
      aria-label={t('sync.badgeLabel', { status: label })}
      onPress={() => router.push('/sync')}
      style={styles.target}
    >
      <Badge label={label} {...SYNC_STATUS_STYLES[status]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ target: { minHeight: sizes.target, justifyContent: 'center' } });
