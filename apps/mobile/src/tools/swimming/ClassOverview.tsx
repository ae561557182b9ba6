import { countValidatedSteps, SWIM_STEP_COUNT } from '@chalkline/domain';
import { selectChildRows } from '@chalkline/sync';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Button, Column, Icon, ListCard, MetricCard, Row, Text, Touchable } from '@/components/ui';
import { useAppSelector } from '@/hooks/useAppStore';
import { useLocale } from '@/hooks/useLocale';
import { formatNameWithStatus, type RosterEntry } from '@/hooks/useRoster';
import { useChildRows } from '@/hooks/useRows';
import { spacing } from '@/theme';
import { getToolHref } from '../shared';
import { formatSwimStatus, StepSegments, SwimBadge } from './SwimProgress';
import { usePrintCertificates } from './usePrintCertificates';
import type { SwimmingContext } from './useSessionSwimWriter';

interface ClassOverviewProps {
  context: SwimmingContext;
}

function useGroupSizes(
  roster: readonly RosterEntry[],
): Record<'validated' | 'started' | 'notStarted', number> {
  return useAppSelector((state) => {
    const stepCounts = roster.map(({ student }) =>
      countValidatedSteps(selectChildRows(state, 'swimStep', student.id)),
    );
    const validated = stepCounts.filter((count) => count === SWIM_STEP_COUNT).length;
    const notStarted = stepCounts.filter((count) => count === 0).length;
    return { validated, started: roster.length - validated - notStarted, notStarted };
  }, shallowEqual);
}

function SwimmerRow({ context, entry }: ClassOverviewProps & { entry: RosterEntry }): ReactElement {
  const locale = useLocale();
  const steps = useChildRows('swimStep', entry.student.id);
  const isPresent = entry.status === 'present';
  const name = formatNameWithStatus(entry, locale);
  const openChecklist = (): void =>
    router.push(
      getToolHref(
        context.classRow.id,
        { id: context.instanceId, tool: context.toolId, sessionId: context.session.id },
        { studentId: entry.student.id },
      ),
    );
  return (
    <Touchable
      aria-label={`${name}, ${formatSwimStatus(steps, locale)}`}
      disabled={!isPresent}
      onPress={openChecklist}
      style={styles.row}
    >
      <Column gap="sm" fill>
        <Text variant="strong" color={isPresent ? 'text' : 'textSecondary'} numberOfLines={2}>
          {name}
        </Text>
        <StepSegments steps={steps} />
      </Column>
      <Row gap="xxs" justify="flex-end" style={styles.status}>
        <SwimBadge steps={steps} />
        <Icon name="chevron-right" color={isPresent ? 'textSecondary' : 'card'} />
      </Row>
    </Touchable>
  );
}

export function ClassOverview({ context }: ClassOverviewProps): ReactElement {
  const { t } = useLocale();
  const groupSizes = useGroupSizes(context.roster);
  return (
    <>
      <Row align="stretch">
        <MetricCard
          label={t('swimming.groups.validated')}
          value={String(groupSizes.validated)}
          color="success"
        />
        <MetricCard label={t('swimming.groups.started')} value={String(groupSizes.started)} />
        <MetricCard label={t('swimming.groups.notStarted')} value={String(groupSizes.notStarted)} />
      </Row>
      <ListCard>
        {context.roster.map((entry) => (
          <SwimmerRow key={entry.student.id} context={context} entry={entry} />
        ))}
      </ListCard>
    </>
  );
}

/** Prints every certificate of the class, including those of students who are not present. */
export function PrintAllButton({ context }: ClassOverviewProps): ReactElement {
  const { t } = useLocale();
  const printCertificates = usePrintCertificates();
  const count = useGroupSizes(context.roster).validated;
  const swimmers = context.roster.map(({ student, name }) => ({ id: student.id, name }));
  return (
    <Button
      fill
      icon="printer-outline"
      label={count > 0 ? t('swimming.printAll', { count }) : t('swimming.printNone')}
      disabled={count === 0}
      onPress={() => printCertificates(context.classRow, swimmers)}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  status: { minWidth: 134 },
});
