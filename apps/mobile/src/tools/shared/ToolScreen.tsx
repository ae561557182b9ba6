import type { ReactElement } from 'react';
import type { MenuItem } from '@/components/sheets';
import { IconButton, Screen, type ScreenProps } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { useReportExport } from '@/hooks/useReportExport';
import type { ToolContext } from '../types';
import { formatSessionLabel } from './sessionLabel';

interface ToolScreenProps extends ScreenProps {
  context: ToolContext;
  title: string;
  /** Hides the print button, while a clock runs or settings are edited. */
  hidesExport?: boolean;
  /** Appended to the export menu. */
  exportItems?: MenuItem[];
}

/** A Screen whose header names the session and, once there is a report, offers to export it. */
export function ToolScreen({
  context,
  actions,
  hidesExport,
  exportItems,
  ...screenProps
}: ToolScreenProps): ReactElement {
  const { t } = useLocale();
  const { openExportMenu } = useReportExport();
  const { buildReport } = context;
  return (
    <Screen
      overline={formatSessionLabel(context)}
      {...screenProps}
      actions={
        <>
          {actions}
          {buildReport && !hidesExport && (
            <IconButton
              icon="printer-outline"
              label={t('common.export.open')}
              onPress={() => openExportMenu(buildReport(), exportItems)}
            />
          )}
        </>
      }
    />
  );
}
