import type { Version } from '@chalkweek/contract/api/versions';
import type { Time } from '@chalkweek/contract/school';
import { covers } from '@chalkweek/engine/edit/pieces';
import { sameTime } from '@chalkweek/engine/schoolIndex';
import { useRef, useState } from 'react';
import type { WeekCell } from '../../../components/week/types';
import { DragSurface } from '../dragging/DragSurface';
import { Ghost } from '../dragging/Ghost';
import { useEdgeScroll } from '../dragging/useEdgeScroll';
import { createZones, type Point } from '../dragging/zones';
import { useGrid } from '../useGrid';
import { WeekPane } from '../WeekPane';
import { CheckButton } from './CheckButton';
import { Dock } from './Dock';
import { useCheck } from './useCheck';
import { useEditor } from './useEditor';
import { useKeyboard } from './useKeyboard';
import { showVerdict } from './wording';

export function DraftGrid({ version }: { version: Version }) {
  const grid = useGrid(version);
  const editor = useEditor(version.id, grid);
  const check = useCheck(grid.timetable);
  const [zones] = useState(createZones);
  const edges = useEdgeScroll(zones.windowRef);
  const noteFocus = useKeyboard(grid.days, zones, editor);
  const [aim, setAim] = useState<Time>();
  // A browser ends a drag with a click where it began.
  const wasDragged = useRef(false);
  const { held } = editor;
  const aimed = aim && editor.verdictAt(aim);

  const unlessDragged = (action: () => void) => () => {
    if (!wasDragged.current) {
      action();
    }
    wasDragged.current = false;
  };

  function aimAt(time?: Time) {
    const next = held && time;
    if (next && aim ? !sameTime(next, aim) : next !== aim) {
      setAim(next);
    }
  }

  function lift(point: Point) {
    const zone = zones.zoneAt(point);
    const time = zone?.kind === 'period' ? zone.time : undefined;
    const there = time ? editor.piecesAt(time) : [];
    const piece =
      zone?.kind === 'waiting'
        ? zone.piece
        : (there.find(own => own === held?.piece) ?? there.at(0));
    if (piece) {
      editor.pickUp(piece, time);
    }
    wasDragged.current = !!piece;
    return !!piece;
  }

  function move(point: Point) {
    const zone = zones.zoneAt(point);
    edges.follow(point);
    aimAt(zone?.kind === 'period' ? zone.time : undefined);
  }

  function release(point?: Point) {
    const zone = point && zones.zoneAt(point);
    edges.follow(undefined);
    if (zone?.kind === 'period') {
      editor.dropAt(zone.time);
    } else if (zone && held?.time) {
      editor.park();
    }
  }

  function stateAt(time: Time): Partial<WeekCell> {
    const verdict = editor.verdictAt(time);
    const [landing] = aimed?.moves ?? [];
    if (held?.time && covers(held.piece, held.piece.start, time)) {
      return { mark: { tone: 'primary', icon: 'cursor-move' }, outlined: true };
    }
    if (verdict) {
      const outlined = !!landing?.to && covers(landing.piece, landing.to, time);
      return { ...showVerdict(verdict), outlined };
    }
    const hint = check.faultOf(grid.shownAt(time));
    return hint
      ? { mark: { tone: 'danger', icon: 'alert-circle' }, outlined: true, hint }
      : {};
  }

  const cellAt = (time: Time): WeekCell => ({
    ...grid.cellAt(time),
    ...stateAt(time),
    locked: grid.shownAt(time).some(lesson => lesson.locked),
    press: {
      ref: zones.periodRef(time),
      onPress: unlessDragged(() => editor.press(time)),
      onPointerEnter: () => aimAt(time),
      onFocus() {
        noteFocus(time);
        aimAt(time);
      },
    },
  });

  return (
    <DragSurface
      ghost={held && <Ghost lessons={held.face.map(grid.describe)} />}
      onPointerDown={() => (wasDragged.current = false)}
      onLift={lift}
      onMove={move}
      onRelease={release}
    >
      <WeekPane
        grid={grid}
        cellAt={cellAt}
        following={held?.face[0]}
        status={
          <CheckButton
            versionId={version.id}
            grid={grid}
            editor={editor}
            check={check}
          />
        }
        windowRef={zones.windowRef}
        scrolling={edges.scrolling}
      />
      <Dock
        grid={grid}
        editor={editor}
        zones={zones}
        aimed={aimed}
        fault={held && check.faultOf(held.piece.lessons)}
        unlessDragged={unlessDragged}
      />
    </DragSurface>
  );
}
