import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@/theme';
import { Column, Row } from './Flex';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  subtitle?: string;
  action?: ReactNode;
}

export function SectionHeader({ title, subtitle, action }: SectionHeaderProps): ReactElement {
  return (
    <Row style={styles.header}>
      <Column gap="none" fill>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({ header: { marginTop: spacing.xs } });
