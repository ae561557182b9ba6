import type { ClassRow, ResultRow, SessionRow, ToolInstanceRow } from '@chalkline/api';
import type { SoundSchedule } from '@chalkline/domain';
import type { ReportBlock } from '@chalkline/reports';
import type { ReactElement } from 'react';
import type { IconName } from '@/components/ui';
import type { ExportableReport } from '@/hooks/useReportExport';
import type { RosterEntry } from '@/hooks/useRoster';
import type { Locale } from '@/locales';
import type * as en from '@/locales/en';
import type { RootState } from '@/store';
import type { Tone } from '@/theme';

export type ToolId = ToolInstanceRow['tool'];
export type InstanceOf<Id extends ToolId> = Extract<ToolInstanceRow, { tool: Id }>;

export interface SessionContext {
  classRow: ClassRow;
  session: SessionRow;
  /** Every student of the class, with attendance on the session's date. */
  roster: readonly RosterEntry[];
}

/** What the tool route hands to a tool's screen. */
export interface ToolContext<
  Instance extends ToolInstanceRow = ToolInstanceRow,
> extends SessionContext {
  toolId: Instance['tool'];
  instanceId: string;
  /** Undefined until the tool first writes it, so that opening a tool leaves no row. */
  instance: Instance | undefined;
  /** The class's latest other use of this tool, whose settings are the defaults. */
  previousInstance: Instance | undefined;
  /** Calls the definition's `buildReport` on the current state, once the instance exists. */
  buildReport: (() => ExportableReport) | undefined;
  /** Calls the definition's `getResultSoundSchedule` or `getSoundSchedule`. */
  getSoundSchedule(settings: Instance['settings']): SoundSchedule | null;
}

export interface ReportSource<
  Instance extends ToolInstanceRow = ToolInstanceRow,
> extends SessionContext {
  instance: Instance;
  results: readonly ResultRow[];
  state: RootState;
  locale: Locale;
}

type NumericUnit = keyof (typeof en)['tools']['numericUnits'];

export interface ResultDescription {
  title: string;
  detail?: string;
  /** The headline figure with its unit, such as "12.5 km/h". */
  value: string;
}

// The definitions use method signatures, whose bivariance lets one list hold every tool's types.

/** How the Results of one `tool` value appear outside their tool. */
export interface ResultDefinition<Result extends ResultRow = ResultRow> {
  tool: Result['tool'];
  icon: IconName;
  tone: Tone;
  getName(locale: Locale): string;
  /** `instanceResults` are the Results of the same tool instance, for a rank. */
  describe(
    result: Result,
    locale: Locale,
    instanceResults: readonly ResultRow[],
  ): ResultDescription;
  /** The number that sorts a column of these Results and stands for one in a spreadsheet. */
  getNumericValue(result: Result): number | null;
  /** The unit of `getNumericValue`, which a spreadsheet's header names. */
  getNumericUnit(result: Result): NumericUnit;
  /** A sentence for the confirmation that deletes these Results with their instance or session. */
  getDeletionNote?(locale: Locale): string;
  /** A sheet that shows the Result in full and corrects it. */
  EditorSheet?(props: { result: Result }): ReactElement | null;
}

export interface ToolDefinition<Instance extends ToolInstanceRow = ToolInstanceRow> {
  id: Instance['tool'];
  icon: IconName;
  tone: Tone;
  /** The tile's label: one short word or two. */
  getName(locale: Locale): string;
  /** Tells this instance from the tool's others in a session. */
  getInstanceTitle(instance: Instance, locale: Locale): string;
  /** Reopens the session's instance without offering to start another. */
  hasOneInstancePerSession?: boolean;
  worksWithoutStudents?: boolean;
  Screen(props: { context: ToolContext<Instance> }): ReactElement | null;
  /** The sounds of the instance's clock, which play on any screen. Null for a silent clock. */
  getSoundSchedule?(settings: Instance['settings']): SoundSchedule | null;
  /** Replaces `getSoundSchedule` for sounds that depend on the instance's Results. It runs on every write. */
  getResultSoundSchedule?(
    settings: Instance['settings'],
    results: readonly ResultRow[],
  ): SoundSchedule;
  /** Names the students whose Result would be missing or incomplete if the clock stopped now. */
  describeUnfinished?(source: ReportSource<Instance>): string | null;
  buildReport?(source: ReportSource<Instance>): ExportableReport;
  /** Adds a button to the session summary, which prints every instance's report as one document. */
  getCombinedReportLabels?(locale: Locale): { button: string; title: string };
  result?: ResultDefinition;
  /** A part of the student record: below the whole timeline, or above this tool's Results. */
  StudentSection?(props: { studentId: string }): ReactElement | null;
  /** This tool's part of a student's printed record. */
  buildStudentBlocks?(source: {
    studentId: string;
    state: RootState;
    locale: Locale;
  }): ReportBlock[];
}
