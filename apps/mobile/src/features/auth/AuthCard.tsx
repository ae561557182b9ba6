import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner, Button, Card, Column, Screen, Text } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { spacing } from '@/theme';
import { Logo } from './Logo';

interface AuthCardProps {
  title: string;
  message: string;
  form: { requestError: string | null; isSubmitting: boolean; submit: () => void };
  submitLabel: string;
  links: { label: string; onPress: () => void }[];
  children: ReactNode;
}

/** The centred form of every signed-out screen. */
export function AuthCard({
  title,
  message,
  form,
  submitLabel,
  links,
  children,
}: AuthCardProps): ReactElement {
  const { t } = useLocale();
  return (
    <Screen>
      <Column gap="lg" justify="center" style={styles.container}>
        <Column gap="xs" align="center">
          <Logo />
          <Text variant="largeTitle">{t('common.appName')}</Text>
          <Text variant="caption" color="textSecondary" align="center">
            {t('account.tagline')}
          </Text>
        </Column>
        <Card style={styles.card}>
          <Column gap="xs">
            <Text role="heading" variant="title">
              {title}
            </Text>
            <Text color="textSecondary">{message}</Text>
          </Column>
          {children}
          {form.requestError && <Banner tone="danger" message={form.requestError} />}
          <Button label={submitLabel} isLoading={form.isSubmitting} onPress={form.submit} />
        </Card>
        <Column gap="none">
          {links.map((link) => (
            <Button key={link.label} variant="link" {...link} />
          ))}
        </Column>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    paddingTop: spacing.lg,
  },
  card: { padding: 20, gap: spacing.lg },
});
