import type { ResultRow } from '@chalkline/api';
import { formatStudentName } from '@chalkline/domain';
import type { ConflictCopy } from '@chalkline/sync';
import type { ReactElement } from 'react';
import { Banner, Button, Card, Column, LoadingState, Row, Text } from '@/components/ui';
import { useLoadedClass } from '@/hooks/useLoadedClass';
import { useLocale } from '@/hooks/useLocale';
import { useRow } from '@/hooks/useRows';
import { useSyncEngine } from '@/hooks/useRuntime';
import { createThemedStyles, radius, spacing } from '@/theme';
import { findResultDefinition } from '@/tools/registry';

/** Shows a Result and its conflict copy side by side. */
export function ConflictCard({ copy }: { copy: ConflictCopy }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const syncEngine = useSyncEngine();
  const classStatus = useLoadedClass(copy.classId);
  const classRow = useRow('class', copy.classId);
  const student = useRow('student', copy.studentId);
  const currentResult = useRow('result', copy.originalResultId);
  const resultTitle = findResultDefinition(copy.tool)?.describe(copy, locale, []).title;
  return (
    <Card>
      <Column gap="none">
        <Text variant="heading">{student && formatStudentName(student)}</Text>
        <Text variant="caption" color="textSecondary">
          {[classRow?.name, resultTitle, locale.formatDate(copy.createdAt, 'medium')]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      </Column>
      {classStatus === 'loading' && <LoadingState />}
      {classStatus === 'error' && (
        <Banner
          tone="danger"
          message={t('common.errors.readTitle')}
          action={{
            label: t('common.retry'),
            onPress: () => void syncEngine.loadClass(copy.classId),
          }}
        />
      )}
      {classStatus === 'ready' && (
        <Row align="stretch">
          <ResultVersion
            label={t('sync.conflicts.current')}
            result={currentResult}
            onKeep={() => syncEngine.resolveConflict(copy.id, 'current')}
          />
          <ResultVersion
            label={t('sync.conflicts.other')}
            result={copy}
            onKeep={() => syncEngine.resolveConflict(copy.id, 'copy')}
          />
        </Row>
      )}
    </Card>
  );
}

interface ResultVersionProps {
  label: string;
  /** Undefined when this version is a deletion. */
  result: ResultRow | undefined;
  onKeep: () => void;
}

function ResultVersion({ label, result, onKeep }: ResultVersionProps): ReactElement {
  const styles = useStyles();
  const locale = useLocale();
  const { t } = locale;
  const description = result && findResultDefinition(result.tool)?.describe(result, locale, []);
  const value = description ? description.value || description.title : t('sync.conflicts.deleted');
  return (
    <Column fill justify="space-between" style={styles.version}>
      <Column gap="xs">
        <Text variant="overline" color="textSecondary">
          {label}
        </Text>
        <Text variant="title">{value}</Text>
        {description?.detail ? (
          <Text variant="caption" color="textSecondary">
            {description.detail}
          </Text>
        ) : null}
      </Column>
      <Button
        isCompact
        label={t('sync.conflicts.keep')}
        accessibilityLabel={`${t('sync.conflicts.keep')}, ${value}`}
        onPress={onKeep}
      />
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  version: { padding: spacing.md, borderRadius: radius.md, backgroundColor: colors.control },
}));
