import { MAX_CONTROL_COUNT, type CourseControl } from '@chalkline/domain';
import type { ReactElement } from 'react';
import { KeypadSheet } from '@/components/keypad';
import { useSheets, type MenuItem } from '@/components/sheets';
import { Avatar, Button, Column, ListCard, ListRow, SectionHeader } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { useServices } from '@/hooks/useRuntime';
import { ControlCodesSheet } from './ControlCodesSheet';
import { ControlGrid, ControlTile } from './ControlTile';
import { removeControl, type EventSetup } from './eventSetup';

const DEFAULT_POINTS = 10;
const MAX_POINTS = 999;

export interface SetupSectionProps {
  setup: EventSetup;
  onChange: (setup: EventSetup) => void;
}

/** Lists the controls in order, and adds, edits, moves and deletes them. */
export function ControlsSection({ setup, onChange }: SetupSectionProps): ReactElement {
  const { t } = useLocale();
  const sheets = useSheets();
  const { generateId } = useServices();
  const { controls } = setup;
  const codes = controls.map(({ code }) => code);
  const saveControls = (nextControls: CourseControl[]): void =>
    onChange({ ...setup, controls: nextControls });

  const openAddSheet = (): void =>
    sheets.open(
      <ControlCodesSheet
        otherCodes={codes}
        onSave={(newCodes) =>
          saveControls([
            ...controls,
            ...newCodes.map((code) => ({ id: generateId(), code, points: DEFAULT_POINTS })),
          ])
        }
      />,
    );

  const confirmDeletion = async ({ id, code }: CourseControl): Promise<void> => {
    const isConfirmed = await sheets.confirmDeletion({
      title: t('orienteering.controls.deleteTitle', { code }),
      message: t('orienteering.controls.deleteMessage'),
    });
    if (isConfirmed) onChange(removeControl(setup, id));
  };

  const openControlMenu = (control: CourseControl, index: number): void => {
    const title = t('orienteering.control', { code: control.code });
    const others = controls.filter((other) => other !== control);
    const saveAt = (position: number, fields?: Partial<CourseControl>): void =>
      saveControls([
        ...others.slice(0, position),
        { ...control, ...fields },
        ...others.slice(position),
      ]);
    const items: (MenuItem | false)[] = [
      {
        label: t('orienteering.controls.editPoints'),
        description: t('orienteering.points', { count: control.points }),
        icon: 'star-outline',
        onPress: () =>
          sheets.open(
            <KeypadSheet
              title={title}
              mode="integer"
              initialValue={control.points}
              min={0}
              max={MAX_POINTS}
              onSave={(points) => saveAt(index, { points })}
            />,
          ),
      },
      {
        label: t('orienteering.controls.edit'),
        icon: 'pencil-outline',
        onPress: () =>
          sheets.open(
            <ControlCodesSheet
              editedCode={control.code}
              otherCodes={others.map(({ code }) => code)}
              onSave={([code]) => saveAt(index, { code: code ?? control.code })}
            />,
          ),
      },
      index > 0 && {
        label: t('orienteering.controls.moveUp'),
        icon: 'arrow-left',
        onPress: () => saveAt(index - 1),
      },
      index < others.length && {
        label: t('orienteering.controls.moveDown'),
        icon: 'arrow-right',
        onPress: () => saveAt(index + 1),
      },
      {
        label: t('common.delete'),
        icon: 'trash-can-outline',
        isDestructive: true,
        onPress: () => confirmDeletion(control),
      },
    ];
    sheets.openMenu({ title, items: items.filter((item) => item !== false) });
  };

  const getCaption = ({ points }: CourseControl, index: number): string | undefined => {
    if (setup.settings.mode === 'relayScore') return t('orienteering.points', { count: points });
    const isOrdered = setup.settings.mode === 'setCourse' && !setup.settings.courses?.length;
    return isOrdered ? t('orienteering.controls.position', { number: index + 1 }) : undefined;
  };

  return (
    <Column>
      <SectionHeader
        title={t('orienteering.controls.title')}
        subtitle={
          controls.length > 0
            ? t('orienteering.controlCount', { count: controls.length })
            : undefined
        }
        action={
          controls.length > 0 &&
          controls.length < MAX_CONTROL_COUNT && (
            <Button
              variant="link"
              icon="plus"
              label={t('common.add')}
              accessibilityLabel={t('orienteering.controls.add')}
              onPress={openAddSheet}
            />
          )
        }
      />
      {controls.length === 0 ? (
        <ListCard>
          <ListRow
            leading={<Avatar icon="map-marker-plus-outline" tone="accent" />}
            title={t('orienteering.controls.add')}
            subtitle={t('orienteering.controls.emptyMessage')}
            hasChevron
            onPress={openAddSheet}
          />
        </ListCard>
      ) : (
        <ControlGrid>
          {controls.map((control, index) => {
            const caption = getCaption(control, index);
            return (
              <ControlTile
                key={control.id}
                code={control.code}
                caption={caption}
                label={[t('orienteering.control', { code: control.code }), caption]
                  .filter(Boolean)
                  .join(', ')}
                onPress={() => openControlMenu(control, index)}
              />
            );
          })}
        </ControlGrid>
      )}
    </Column>
  );
}
