import { useState } from 'react';
import type { Point, Size } from '../../../domain/marks';
import { MAX_MARKS, type Mark, type MarkColor } from '../../../domain/schemas/photo';
import { useToast } from '../../components/ui';
import { useText } from '../../text';
import type { Drag } from './components/PhotoStage';
import { markAt, markFromDrag, moveMark, textMark } from './markEditing';

export type Tool = Mark['type'] | 'move';

/** The marks being drawn on one photo, with their undo steps. */
export function useMarkEditor(initial: Mark[]) {
  const { t } = useText();
  const toast = useToast();
  const [steps, setSteps] = useState<Mark[][]>([]);
  const [tool, setTool] = useState<Tool>('circle');
  const [color, setColor] = useState<MarkColor>('red');
  const [selected, setSelected] = useState<Mark>();
  const [textAt, setTextAt] = useState<Point>();
  const marks = steps.at(-1) ?? initial;

  function commit(next: Mark[]) {
    setSteps([...steps, next]);
    setSelected(undefined);
  }

  function replace(old: Mark, changed: Mark) {
    if (JSON.stringify(changed) === JSON.stringify(old)) return;
    commit(marks.map(mark => (mark === old ? changed : mark)));
    setSelected(changed);
  }

  function startDrag(from: Point, shown: Size): Drag | undefined {
    if (tool === 'move') {
      const lifts = marks[markAt(marks, from, shown)];
      setSelected(lifts);
      if (!lifts) return undefined;
      const preview = (to: Point) => moveMark(lifts, to.x - from.x, to.y - from.y);
      return { lifts, preview, finish: to => replace(lifts, preview(to)) };
    }
    if (marks.length >= MAX_MARKS) {
      toast({ text: t('photos.tooManyMarks', { limit: MAX_MARKS }), isError: true });
      return undefined;
    }
    if (tool === 'text') return { finish: setTextAt };
    const preview = (to: Point) => markFromDrag(tool, color, from, to, shown);
    const add = (mark: Mark | null) => mark && commit([...marks, mark]);
    return { preview, finish: to => add(preview(to)) };
  }

  return {
    marks,
    tool,
    color,
    selected,
    hasChanges: steps.length > 0,
    isAskingText: textAt !== undefined,
    startDrag,
    chooseTool(next: Tool) {
      setTool(next);
      setSelected(undefined);
    },
    chooseColor(next: MarkColor) {
      setColor(next);
      if (selected) replace(selected, { ...selected, color: next });
    },
    answerText(value?: string) {
      if (value && textAt) commit([...marks, textMark(value, color, textAt)]);
      setTextAt(undefined);
    },
    deleteSelected: () => commit(marks.filter(mark => mark !== selected)),
    clear: () => commit([]),
    undo() {
      setSteps(steps.slice(0, -1));
      setSelected(undefined);
    },
  };
}

export type MarkEditor = ReturnType<typeof useMarkEditor>;
