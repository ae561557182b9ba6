import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useLocale } from '@/hooks/useLocale';
import { spacing, useTheme, type Tone } from '@/theme';
import { Avatar } from './Avatar';
import { Column } from './Flex';
import type { IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  illustration?: ReactNode;
  /** The buttons that lead to the next step. */
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  icon,
  tone = 'accent',
  illustration,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Column gap="xl" justify="center" style={styles.container}>
      <Column gap="lg" align="center">
        {illustration ?? <Avatar icon={icon} tone={tone} size={72} />}
        <Column gap="sm">
          <Text role="heading" variant="title" align="center">
            {title}
          </Text>
          {message ? (
            <Text color="textSecondary" align="center">
              {message}
            </Text>
          ) : null}
        </Column>
      </Column>
      {children && <Column gap="sm">{children}</Column>}
    </Column>
  );
}

export function LoadingState({ message }: { message?: string }): ReactElement {
  const { t } = useLocale();
  const { colors } = useTheme();
  return (
    <Column justify="center" align="center" style={styles.container}>
      <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.accent} />
      {message ? (
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 400,
    paddingVertical: spacing.xl,
    paddingHorizontal: spacing.md,
  },
});
