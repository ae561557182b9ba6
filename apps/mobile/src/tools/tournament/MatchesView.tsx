import { sortChallenges } from '@chalkline/domain';
import { Fragment, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Badge,
  ChipGroup,
  Column,
  EmptyState,
  ListCard,
  Row,
  SectionHeader,
  Text,
  Touchable,
} from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { sizes, spacing } from '@/theme';
import { TeamLabel } from '../shared';
import type { MatchProps } from './LiveMatchCard';
import {
  formatCourtName,
  formatMatchScore,
  formatPoolName,
  getMatchTeams,
  listRounds,
} from './tournamentFormat';

type MatchesViewProps = Omit<MatchProps, 'match'>;

function MatchRow({ tournament, match, actions }: MatchProps): ReactElement {
  const locale = useLocale();
  const { home, away } = getMatchTeams(tournament, match, locale);
  const score = formatMatchScore(match);
  const unavailableLabel = score ? undefined : (home.unavailableLabel ?? away.unavailableLabel);
  const captions = {
    scheduled: unavailableLabel ?? formatCourtName(match, locale),
    live: locale.t('tournament.live'),
    done: undefined,
  };
  const caption = captions[match.status];
  return (
    <Touchable
      aria-label={[home.name, score, caption, away.name].filter(Boolean).join(', ')}
      disabled={unavailableLabel !== undefined}
      onPress={() => actions.openScoreSheet(match)}
      style={[styles.match, unavailableLabel !== undefined && styles.unavailable]}
    >
      <Row fill>
        <TeamLabel team={home} />
      </Row>
      <Column gap="none" align="center" style={styles.score}>
        {score ? <Text variant="value">{score}</Text> : null}
        {caption ? (
          <Text variant="small" color={match.status === 'live' ? 'danger' : 'textSecondary'}>
            {caption}
          </Text>
        ) : null}
      </Column>
      <Row fill justify="flex-end">
        <TeamLabel team={away} />
      </Row>
    </Touchable>
  );
}

/** The fixtures of a round-robin, one pool at a time. A tap types or corrects a score. */
export function FixturesView(props: MatchesViewProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { pools } = props.tournament;
  const [poolIndex, setPoolIndex] = useState(0);
  const pool = pools[poolIndex];
  const rounds = pool ? listRounds(props.tournament, pool, locale) : [];
  return (
    <>
      {pools.length > 1 && (
        <ChipGroup
          isScrollable
          label={t('tournament.pools')}
          options={pools.map((_, index) => ({
            value: index,
            label: formatPoolName(index, locale),
          }))}
          value={poolIndex}
          onChange={setPoolIndex}
        />
      )}
      {rounds.map(({ round, matches, byeText }) => (
        <Fragment key={round}>
          <SectionHeader
            title={t('tournament.round', { number: round })}
            action={byeText ? <Badge label={byeText} icon="pause" /> : undefined}
          />
          <ListCard>
            {matches.map((match) => (
              <MatchRow key={match.id} {...props} match={match} />
            ))}
          </ListCard>
        </Fragment>
      ))}
    </>
  );
}

/** The challenges of this session, newest first. A tap corrects a score. */
export function ChallengeHistoryView(props: MatchesViewProps): ReactElement {
  const { t } = useLocale();
  const challenges = sortChallenges(props.tournament.matches).reverse();
  if (challenges.length === 0) {
    return (
      <EmptyState
        icon="sword-cross"
        tone="team"
        title={t('tournament.noMatchesTitle')}
        message={t('tournament.noChallengeMessage')}
      />
    );
  }
  return (
    <ListCard>
      {challenges.map((match) => (
        <MatchRow key={match.id} {...props} match={match} />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  match: { minHeight: sizes.button, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  unavailable: { opacity: 0.6 },
  score: { minWidth: 68 },
});
