import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  FeedbackSheet,
  getEngagementOption,
  listEngagementOptions,
  type Feedback,
} from '@/components/feedback';
import { LevelPicker } from '@/components/LevelPicker';
import { useSheets } from '@/components/sheets';
import { Icon, Row, Text, Touchable } from '@/components/ui';
import { UnavailableStudentRow } from '@/components/UnavailableStudentRow';
import { useLocale } from '@/hooks/useLocale';
import type { RosterEntry } from '@/hooks/useRoster';
import { spacing } from '@/theme';
import type { FeedbackRecorder } from './useFeedback';

interface FeedbackRowProps {
  entry: RosterEntry;
  feedback: Feedback | undefined;
  recordFeedback: FeedbackRecorder;
}

export function FeedbackRow({ entry, feedback, recordFeedback }: FeedbackRowProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const sheets = useSheets();
  const { student, name, status } = entry;

  if (status !== 'present') return <UnavailableStudentRow entry={entry} />;

  const saveFeedback = (value: Feedback): void => recordFeedback(name, [student.id], value);
  const levelLabel = feedback && getEngagementOption(feedback.level, locale).label;
  const caption = feedback?.note ?? levelLabel ?? t('summary.addNote');
  return (
    <Row gap="xs" style={styles.row}>
      <Touchable
        aria-label={`${name}, ${caption}`}
        accessibilityHint={t('summary.addNote')}
        onPress={() =>
          sheets.open(<FeedbackSheet title={name} feedback={feedback} onSave={saveFeedback} />)
        }
        style={styles.name}
      >
        <Text variant="strong">{name}</Text>
        <Row gap="xs">
          <Icon
            name={feedback?.note ? 'message-text' : 'message-plus-outline'}
            size={14}
            color={feedback?.note ? 'accent' : 'textSecondary'}
          />
          <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.caption}>
            {caption}
          </Text>
        </Row>
      </Touchable>
      <LevelPicker
        label={name}
        options={listEngagementOptions(locale)}
        value={feedback?.level}
        onChange={(level) => saveFeedback({ ...feedback, level })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginRight: -spacing.xs },
  name: { flex: 1, paddingVertical: spacing.sm },
  caption: { flexShrink: 1 },
});
