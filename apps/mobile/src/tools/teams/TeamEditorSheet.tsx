import type { TeamRow } from '@chalkline/api';
import { useState, type ReactElement } from 'react';
import { FormSheet, useCloseSheet } from '@/components/sheets';
import { Field, Row, TextField } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { BIB_COLORS, findBibColor, type BibColor } from '../shared';
import { TeamChip } from './TeamChip';

const MAX_NAME_LENGTH = 24;

interface TeamEditorSheetProps {
  team: TeamRow;
  onSave: (name: string, color: BibColor | undefined) => void;
}

export function TeamEditorSheet({ team, onSave }: TeamEditorSheetProps): ReactElement {
  const { t } = useLocale();
  const closeSheet = useCloseSheet();
  const [name, setName] = useState(team.name);
  const [color, setColor] = useState(findBibColor(team));
  const isNameMissing = name.trim() === '';
  const submitForm = (): void => {
    if (isNameMissing) return;
    closeSheet();
    onSave(name.trim(), color);
  };
  return (
    <FormSheet
      title={t('teams.editTeam', { team: team.name })}
      isDirty={name !== team.name || color !== findBibColor(team)}
      onSubmit={submitForm}
    >
      <TextField
        label={t('teams.teamName')}
        maxLength={MAX_NAME_LENGTH}
        value={name}
        error={isNameMissing ? t('common.required') : undefined}
        onChangeText={setName}
        onSubmitEditing={submitForm}
      />
      <Field label={t('teams.bibColor')}>
        <Row wrap role="radiogroup" aria-label={t('teams.bibColor')}>
          {BIB_COLORS.map((option) => (
            <TeamChip
              key={option}
              role="radio"
              aria-checked={option === color}
              team={{ name: t(`savedTeams.colors.${option}`), color: option }}
              isHighlighted={option === color}
              onPress={() => setColor(option)}
            />
          ))}
        </Row>
      </Field>
    </FormSheet>
  );
}
