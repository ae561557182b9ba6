import type { components } from './generated/schema';

export type Schemas = components['schemas'];

export type Teacher = Schemas['Teacher'];
export type TimerState = Schemas['TimerState'];

export type ClassRow = Schemas['ClassRow'];
export type StudentRow = Schemas['StudentRow'];
export type ExemptionRow = Schemas['ExemptionRow'];
export type SessionRow = Schemas['SessionRow'];
export type ResultRow = Schemas['ResultRow'];
export type SwimStepRow = Schemas['SwimStepRow'];
export type ToolInstanceRow = Schemas['ToolInstanceRow'];
type ObservationGridRow = Schemas['ObservationGridRow'];
export type TeamRow = Schemas['TeamRow'];
export type TournamentRow = Schemas['TournamentRow'];
export type MatchRow = Schemas['MatchRow'];
export type OrienteeringControlRow = Schemas['OrienteeringControlRow'];
type PunchRow = Schemas['PunchRow'];
export type TimerPresetRow = Schemas['TimerPresetRow'];

export type TableName = Schemas['TableName'];

interface RowByTable {
  class: ClassRow;
  student: StudentRow;
  exemption: ExemptionRow;
  session: SessionRow;
  result: ResultRow;
  swimStep: SwimStepRow;
  toolInstance: ToolInstanceRow;
  observationGrid: ObservationGridRow;
  team: TeamRow;
  tournament: TournamentRow;
  match: MatchRow;
  orienteeringControl: OrienteeringControlRow;
  punch: PunchRow;
  timerPreset: TimerPresetRow;
}

export type Row<T extends TableName> = RowByTable[T];
