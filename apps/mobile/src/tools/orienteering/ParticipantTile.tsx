import type { TimerState } from '@chalkline/api';
import {
  findUnfinishedRun,
  getElapsedS,
  getTimerStatus,
  summarizeRuns,
  type Course,
} from '@chalkline/domain';
import { selectInstanceResults } from '@chalkline/sync';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSheets } from '@/components/sheets';
import { StudentTile } from '@/components/studentGrid';
import { useToast } from '@/components/ToastHost';
import { Column, Icon, Row, Text, type IconName } from '@/components/ui';
import { useAppSelector } from '@/hooks/useAppStore';
import { useLocale } from '@/hooks/useLocale';
import { useServices } from '@/hooks/useRuntime';
import type { Tone } from '@/theme';
import { BibIcon, useToolWriter } from '../shared';
import type { InstanceOf, ToolContext } from '../types';
import type { OrienteeringSettings } from './eventSetup';
import { formatScore } from './orienteeringFormat';
import { buildStartChanges, filterParticipantResults, type Participant } from './participants';
import { RunSheet } from './RunSheet';
import { useCourseChoice } from './useCourseChoice';
import { useIsOverdue } from './useIsOverdue';

interface ParticipantTileProps {
  context: ToolContext<InstanceOf<'orienteering'>>;
  settings: OrienteeringSettings;
  timerState: TimerState;
  courses: readonly Course[];
  participant: Participant;
}

interface TileState {
  caption: string;
  tone?: Tone;
  icon?: IconName;
}

/** The first tap starts the participant; later taps open their card. */
export function ParticipantTile({
  context,
  settings,
  timerState,
  courses,
  participant,
}: ParticipantTileProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const sheets = useSheets();
  const showToast = useToast();
  const { generateId, getNow } = useServices();
  const writer = useToolWriter(context);
  const chooseCourse = useCourseChoice(courses);
  const result = useAppSelector(
    (state) =>
      filterParticipantResults(selectInstanceResults(state, context.instanceId), participant.id)[0],
  );
  const unfinishedRun = result && findUnfinishedRun(result.payload);
  const isOverdue = useIsOverdue(timerState, unfinishedRun, settings.timeLimitS);

  const startParticipant = (): void => {
    if (getTimerStatus(timerState) !== 'running') {
      showToast(t('orienteering.run.paused'), 'warning');
      return;
    }
    chooseCourse([], (course) => {
      const run = { runId: generateId(), course, startOffsetS: getElapsedS(timerState, getNow()) };
      writer.record(participant.name, buildStartChanges(writer, settings, participant, run));
    });
  };

  const getTileState = (): TileState => {
    if (!result) return { caption: t('tools.tapToStart') };
    const scoreText = formatScore(result.payload, locale);
    if (isOverdue) return { caption: t('orienteering.run.overdue'), tone: 'danger', icon: 'alarm' };
    if (unfinishedRun) return { caption: scoreText, tone: 'info', icon: 'run' };
    const hasErrors = summarizeRuns(result.payload).errors.length > 0;
    return hasErrors
      ? { caption: scoreText, tone: 'warning', icon: 'alert' }
      : { caption: scoreText, tone: 'success', icon: 'flag-checkered' };
  };
  const { caption, tone, icon } = getTileState();
  const { team } = participant;

  return (
    <StudentTile
      name={participant.name}
      status={participant.status}
      caption={caption}
      accessibilityDetail={
        result && t(unfinishedRun ? 'orienteering.run.out' : 'orienteering.run.back')
      }
      tone={tone}
      icon={icon}
      onPress={result ? () => sheets.open(<RunSheet result={result} />) : startParticipant}
    >
      {team && (
        <Column gap="xs" align="center" style={styles.line}>
          <Row gap="xs" style={styles.line}>
            <BibIcon team={team} />
            <Text variant="heading" numberOfLines={1} style={styles.text}>
              {team.name}
            </Text>
          </Row>
          <Row gap="xs" style={styles.line}>
            {icon && <Icon name={icon} size={18} color={tone} />}
            <Text
              variant="value"
              color={tone ?? 'textSecondary'}
              numberOfLines={1}
              style={styles.text}
            >
              {caption}
            </Text>
          </Row>
        </Column>
      )}
    </StudentTile>
  );
}

const styles = StyleSheet.create({ line: { maxWidth: '100%' }, text: { flexShrink: 1 } });
