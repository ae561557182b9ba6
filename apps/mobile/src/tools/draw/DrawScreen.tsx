import type { ReactElement } from 'react';
import { SegmentedControl } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { useToolWriter } from '../shared';
import { getDrawSettings, type DrawContext } from './drawSettings';
import { GroupDraw } from './GroupDraw';
import { StudentDraw } from './StudentDraw';

const MODES = ['student', 'groups'] as const;

export function DrawScreen({ context }: { context: DrawContext }): ReactElement {
  const { t } = useLocale();
  const writer = useToolWriter(context);
  const settings = getDrawSettings(context);
  const modeControl = (
    <SegmentedControl
      label={t('draw.mode')}
      options={MODES.map((mode) => ({ value: mode, label: t(`draw.modes.${mode}`) }))}
      value={settings.mode}
      onChange={(mode) =>
        writer.write([writer.buildInstanceChange({ settings: { ...settings, mode } })])
      }
    />
  );
  const Draw = settings.mode === 'student' ? StudentDraw : GroupDraw;
  return <Draw context={context} modeControl={modeControl} />;
}
