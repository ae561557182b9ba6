import type { SessionRow } from '@chalkline/api';
import { findExcludedPairs } from '@chalkline/domain';
import { useState, type ReactElement } from 'react';
import { Sheet, useCloseSheet, useSheets } from '@/components/sheets';
import { Avatar, Button, ListCard, ListRow, ToggleRow } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { useChildRows } from '@/hooks/useRows';
import { ExcludedPairsSheet } from './ExcludedPairsSheet';

interface TeamOptionsProps {
  session: SessionRow;
  balanceSexes: boolean;
  onBalanceSexesChange: (balanceSexes: boolean) => void;
}

export function TeamOptions({
  session,
  balanceSexes,
  onBalanceSexesChange,
}: TeamOptionsProps): ReactElement {
  const { t } = useLocale();
  const sheets = useSheets();
  const pairCount = findExcludedPairs(useChildRows('student', session.classId)).length;
  return (
    <ListCard>
      <ToggleRow
        leading={<Avatar icon="human-male-female" tone="team" />}
        title={t('teams.balanceSexes')}
        value={balanceSexes}
        onChange={onBalanceSexesChange}
      />
      <ListRow
        leading={<Avatar icon="arrow-split-vertical" tone="team" />}
        title={t('teams.keepApart')}
        subtitle={t('teams.pairCount', { count: pairCount })}
        hasChevron
        onPress={() => sheets.open(<ExcludedPairsSheet session={session} />)}
      />
    </ListCard>
  );
}

/** `balanceSexes` is the value at the moment that the sheet opens. */
export function TeamOptionsSheet(props: TeamOptionsProps): ReactElement {
  const { t } = useLocale();
  const closeSheet = useCloseSheet();
  const [balanceSexes, setBalanceSexes] = useState(props.balanceSexes);
  return (
    <Sheet
      title={t('teams.options')}
      message={t('teams.optionsHint')}
      footer={<Button label={t('common.done')} onPress={closeSheet} />}
    >
      <TeamOptions
        session={props.session}
        balanceSexes={balanceSexes}
        onBalanceSexesChange={(value) => {
          setBalanceSexes(value);
          props.onBalanceSexesChange(value);
        }}
      />
    </Sheet>
  );
}
