import { findLiveMatch, listChallengeTargets, type Standing } from '@chalkline/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RankBadge } from '@/components/RankBadge';
import { useSheets, type MenuItem } from '@/components/sheets';
import { useToast } from '@/components/ToastHost';
import { Badge, ListCard, ListRow, Row, Text } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { BibIcon } from '../shared';
import type { MatchProps } from './LiveMatchCard';
import { formatCourtName, getTeamDisplay } from './tournamentFormat';
import { getAbsentTeamIds, getChallengeRanking, getPoolStandings } from './tournamentState';

/** The challenge ranking. A tap issues a challenge, or types the score of the one being played. */
export function ChallengeRankingView({
  tournament,
  actions,
}: Omit<MatchProps, 'match'>): ReactElement | null {
  const locale = useLocale();
  const { t } = locale;
  const sheets = useSheets();
  const showToast = useToast();
  const [pool] = tournament.pools;
  if (!pool) return null;
  const ranking = getChallengeRanking(tournament);
  const absentTeamIds = getAbsentTeamIds(tournament);
  const standings = getPoolStandings(tournament, pool);
  const startingOrder = pool.teamIds.filter((teamId) => !absentTeamIds.includes(teamId));
  const getName = (teamId: string): string => getTeamDisplay(tournament, teamId, locale).name;

  const openChallengeMenu = (challengerId: string): void => {
    const name = getName(challengerId);
    const targetIds = listChallengeTargets(ranking, challengerId, absentTeamIds);
    const freeTargets = standings.filter(
      ({ teamId }) => targetIds.includes(teamId) && !findLiveMatch(tournament.matches, teamId),
    );
    if (freeTargets.length === 0) {
      const reason = targetIds.length === 0 ? 'leaderCannotChallenge' : 'targetsBusy';
      showToast(t(`tournament.${reason}`, { name }), 'warning');
      return;
    }
    const items = freeTargets.flatMap(({ teamId, rank }): MenuItem[] => {
      const buildChallenge = () => actions.buildChallenge(pool.id, challengerId, teamId);
      const description = locale.formatRank(rank);
      return [
        {
          label: t('tournament.challengeLive', { name: getName(teamId) }),
          description,
          icon: 'play',
          onPress: () => actions.start(buildChallenge()),
        },
        {
          label: t('tournament.challengeTyped', { name: getName(teamId) }),
          description,
          icon: 'dialpad',
          onPress: () => actions.openScoreSheet(buildChallenge()),
        },
      ];
    });
    sheets.openMenu({ title: t('tournament.challengeTitle', { name }), items });
  };

  const renderMovement = ({ teamId, rank }: Standing): ReactElement | null => {
    const gain = startingOrder.indexOf(teamId) + 1 - rank;
    if (gain === 0) return null;
    return <Badge label={locale.formatSigned(gain)} tone={gain > 0 ? 'success' : 'neutral'} />;
  };

  const renderTeam = (teamId: string): ReactElement => {
    const team = getTeamDisplay(tournament, teamId, locale);
    const standing = standings.find((row) => row.teamId === teamId);
    const liveMatch = findLiveMatch(tournament.matches, teamId);
    const leading = (
      <Row>
        <Row justify="center" style={styles.rank}>
          {standing ? <RankBadge rank={standing.rank} /> : <Text color="textSecondary">–</Text>}
        </Row>
        <BibIcon team={team} />
      </Row>
    );
    if (!standing) {
      return (
        <ListRow
          key={teamId}
          leading={leading}
          title={team.name}
          titleColor="textSecondary"
          subtitle={team.unavailableLabel}
        />
      );
    }
    const record = standing.playedCount > 0 ? t('tournament.record', { ...standing }) : undefined;
    return (
      <ListRow
        key={teamId}
        leading={leading}
        title={team.name}
        subtitle={record}
        accessibilityLabel={[locale.formatRank(standing.rank), team.name, record]
          .filter(Boolean)
          .join(', ')}
        trailing={
          liveMatch ? (
            <Badge
              label={formatCourtName(liveMatch, locale)}
              tone="danger"
              icon="record-circle-outline"
            />
          ) : (
            renderMovement(standing)
          )
        }
        onPress={() => (liveMatch ? actions.openScoreSheet(liveMatch) : openChallengeMenu(teamId))}
      />
    );
  };

  return (
    <>
      <Text variant="caption" color="textSecondary">
        {t('tournament.rankingHint')}
      </Text>
      <ListCard>{ranking.map(renderTeam)}</ListCard>
    </>
  );
}

const styles = StyleSheet.create({ rank: { minWidth: 60 } });
