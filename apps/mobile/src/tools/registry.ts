import type { ResultTool } from '@chalkline/domain';
import { counterTool } from './counter';
import { drawTool } from './draw';
import { impactsTool } from './impacts';
import { lapsTool } from './laps';
import { observationTool } from './observation';
import { orienteeringTool } from './orienteering';
import { scoresTool } from './scores';
import { lapTallyResult, speedTestTool } from './speedTest';
import { summaryResult } from './summary';
import { swimmingTool } from './swimming';
import { teamsTool } from './teams';
import { timerTool } from './timer';
import { tournamentTool } from './tournament';
import type { ResultDefinition, ToolDefinition } from './types';

/** The tool grid, in display order: timing tools, scoring tools, team tools. */
export const TOOLS: readonly ToolDefinition[] = [
  speedTestTool,
  lapsTool,
  timerTool,
  orienteeringTool,
  scoresTool,
  observationTool,
  impactsTool,
  counterTool,
  swimmingTool,
  teamsTool,
  tournamentTool,
  drawTool,
];

export const RESULT_DEFINITIONS: readonly ResultDefinition[] = [
  ...TOOLS.flatMap((tool) => tool.result ?? []),
  lapTallyResult,
  summaryResult,
];

export function findTool(toolId: string): ToolDefinition | undefined {
  return TOOLS.find((tool) => tool.id === toolId);
}

export function findResultDefinition(tool: ResultTool): ResultDefinition | undefined {
  return RESULT_DEFINITIONS.find((definition) => definition.tool === tool);
}
