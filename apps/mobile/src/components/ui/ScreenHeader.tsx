import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '@/hooks/useLocale';
import { BackInterceptor } from './BackInterceptor';
import { Column, Row } from './Flex';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title: string;
  overline?: string;
  /** IconButtons or a Badge, at the trailing edge. */
  actions?: ReactNode;
  /** Positioned absolutely over the title, so that showing it moves nothing. */
  titleOverlay?: ReactNode;
  /** A tab's screen has a large title and no back button. */
  isTab?: boolean;
  /** Replaces popping the route, for the header's button and Android's; iOS's swipe is disabled. */
  onBack?: () => void;
}

/** Pops the current screen, or opens Classes when a deep link left no history. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function ScreenHeader({
  title,
  overline,
  actions,
  titleOverlay,
  isTab,
  onBack,
}: ScreenHeaderProps): ReactElement {
  const { t } = useLocale();
  return (
    <Row gap="md">
      {!isTab && (
        <IconButton icon="chevron-left" label={t('common.back')} onPress={onBack ?? navigateBack} />
      )}
      {onBack && <BackInterceptor onBack={onBack} />}
      <Column gap="none" justify="center" fill style={styles.title}>
        {overline ? (
          <Text variant="overline" color="textSecondary" numberOfLines={1}>
            {overline}
          </Text>
        ) : null}
        <Text role="heading" variant={isTab ? 'largeTitle' : 'title'} numberOfLines={1}>
          {title}
        </Text>
        {titleOverlay}
      </Column>
      {actions && <Row>{actions}</Row>}
    </Row>
  );
}

const styles = StyleSheet.create({ title: { alignSelf: 'stretch' } });
