import {
  useEffect,
  useRef,
  useState,
  type ComponentRef,
  type RefCallback,
  type RefObject,
} from 'react';
import type { View } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import type { RosterEntry } from '@/hooks/useRoster';
import { useServices } from '@/hooks/useRuntime';
import { useStableCallback } from '@/hooks/useStableCallback';

type ViewInstance = ComponentRef<typeof View>;

/** A point in window coordinates. */
export interface Point {
  x: number;
  y: number;
}

/** Where a team accepts a drop. The tray takes precedence over the cards scrolled under it. */
type Layer = 'tray' | 'cards';

interface DropTarget {
  teamId: string;
  layer: Layer;
}

type Frame = Point & { width: number; height: number };

/** What the gestures of a row drive. */
export interface DragControls {
  /** Written by the gestures on the UI thread. */
  pointer: SharedValue<Point>;
  start: (entry: RosterEntry) => void;
  hover: (point: Point) => void;
  /** `point` is null when the gesture was cancelled. */
  drop: (entry: RosterEntry, point: Point | null) => void;
}

export interface MemberDrag {
  draggedEntry: RosterEntry | null;
  hoveredTeamId: string | null;
  /** The window position of the container, in which the preview is drawn. */
  containerOrigin: SharedValue<Point>;
  registerTarget: (teamId: string, layer: Layer) => RefCallback<ViewInstance>;
  /** Its identity is stable, because a new one reconfigures three gestures in every row. */
  controls: DragControls;
}

function containsPoint(frame: Frame, { x, y }: Point): boolean {
  return x >= frame.x && x <= frame.x + frame.width && y >= frame.y && y <= frame.y + frame.height;
}

/** Tracks one student being dragged over the teams, and calls `onDrop` on release over one. */
export function useMemberDrag(
  containerRef: RefObject<ViewInstance | null>,
  onDrop: (entry: RosterEntry, teamId: string) => void,
): MemberDrag {
  const { triggerHaptic } = useServices();
  const [draggedEntry, setDraggedEntry] = useState<RosterEntry | null>(null);
  const [hoveredTeamId, setHoveredTeamId] = useState<string | null>(null);
  const pointer = useSharedValue<Point>({ x: 0, y: 0 });
  const containerOrigin = useSharedValue<Point>({ x: 0, y: 0 });
  const targetByView = useRef(new Map<ViewInstance, DropTarget>());
  const measuredTargets = useRef<(DropTarget & Frame)[]>([]);

  // Nothing scrolls during a drag, so the targets are measured once, after the tray has mounted.
  useEffect(() => {
    measuredTargets.current = [];
    if (!draggedEntry) return;
    containerRef.current?.measureInWindow((x, y) => containerOrigin.set({ x, y }));
    for (const [view, target] of targetByView.current) {
      view.measureInWindow((x, y, width, height) =>
        measuredTargets.current.push({ ...target, x, y, width, height }),
      );
    }
  }, [draggedEntry, containerRef, containerOrigin]);

  const findTeamId = (point: Point): string | null => {
    const hits = measuredTargets.current.filter((frame) => containsPoint(frame, point));
    const trayTop = Math.min(
      ...measuredTargets.current.filter(({ layer }) => layer === 'tray').map(({ y }) => y),
    );
    const layer = point.y >= trayTop ? 'tray' : 'cards';
    return hits.find((hit) => hit.layer === layer)?.teamId ?? null;
  };

  const start = useStableCallback((entry: RosterEntry) => {
    triggerHaptic();
    setDraggedEntry(entry);
  });
  const hover = useStableCallback((point: Point) => setHoveredTeamId(findTeamId(point)));
  const drop = useStableCallback((entry: RosterEntry, point: Point | null) => {
    const teamId = point && findTeamId(point);
    setDraggedEntry(null);
    setHoveredTeamId(null);
    if (teamId) onDrop(entry, teamId);
  });

  return {
    draggedEntry,
    hoveredTeamId,
    containerOrigin,
    registerTarget: (teamId, layer) => (view) => {
      if (!view) return;
      targetByView.current.set(view, { teamId, layer });
      return () => void targetByView.current.delete(view);
    },
    controls: { pointer, start, hover, drop },
  };
}
