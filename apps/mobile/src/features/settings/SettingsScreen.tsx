import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useSheets } from '@/components/sheets';
import { Avatar, ListCard, ListRow, Screen, SegmentedField, Text } from '@/components/ui';
import { AccountDeletionSheet } from '@/features/auth/AccountDeletionSheet';
import { PasswordChangeSheet } from '@/features/auth/PasswordChangeSheet';
import { useSignOut } from '@/features/auth/useSignOut';
import { SyncStatusCard } from '@/features/sync/SyncStatusCard';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useLocale } from '@/hooks/useLocale';
import type { Credentials } from '@/state/authSlice';
import { preferencesChanged } from '@/state/preferencesSlice';
import { DataExportCard } from './DataExportCard';

const THEMES = ['dark', 'light', 'system'] as const;
const LANGUAGES = ['en', 'fr', 'system'] as const;

export function SettingsScreen(): ReactElement {
  const { t } = useLocale();
  const dispatch = useAppDispatch();
  const preferences = useAppSelector((state) => state.preferences);
  const credentials = useAppSelector((state) => state.auth.credentials);
  return (
    <Screen isTab title={t('settings.title')} overline={credentials?.teacher.displayName}>
      <SyncStatusCard onReview={() => router.push('/sync')} />
      <SegmentedField
        label={t('settings.theme')}
        hint={t('settings.themeHint')}
        options={THEMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
        value={preferences.theme}
        onChange={(theme) => dispatch(preferencesChanged({ theme }))}
      />
      <SegmentedField
        label={t('settings.language')}
        options={LANGUAGES.map((value) => ({ value, label: t(`settings.languages.${value}`) }))}
        value={preferences.language}
        onChange={(language) => dispatch(preferencesChanged({ language }))}
      />
      {credentials && <DataExportCard token={credentials.token} />}
      {credentials && <AccountCard {...credentials} />}
      <Text variant="caption" color="textSecondary" align="center">
        {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
    </Screen>
  );
}

function AccountCard(credentials: Credentials): ReactElement {
  const { t } = useLocale();
  const sheets = useSheets();
  const signOut = useSignOut(credentials.token);
  return (
    <ListCard>
      <ListRow
        leading={<Avatar icon="lock-outline" />}
        title={t('account.change.title')}
        hasChevron
        onPress={() => sheets.open(<PasswordChangeSheet token={credentials.token} />)}
      />
      <ListRow
        leading={<Avatar icon="logout" />}
        title={t('account.signOut.title')}
        subtitle={credentials.teacher.email}
        hasChevron
        onPress={signOut}
      />
      <ListRow
        leading={<Avatar icon="delete-outline" tone="danger" />}
        title={t('account.deletion.title')}
        titleColor="danger"
        hasChevron
        onPress={() => sheets.open(<AccountDeletionSheet {...credentials} />)}
      />
    </ListCard>
  );
}
