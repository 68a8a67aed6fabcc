import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Point, Size } from '../../../domain/marks';
import { MAX_MARKS, type Mark, type MarkColor } from '../../../domain/schemas/photo';
import { useToast } from '../../components/ui';
import type { Drag } from './components/PhotoStage';
import { markAt, markFromDrag, moveMark, textMark } from './markEditing';

export type Tool = Mark['type'] | 'move';

/** The marks being drawn on one photo, with their undo steps. */
export function useMarkEditor(initial: Mark[]) {
  const { t } = useTranslation();
  const toast = useToast();
  const [steps, setSteps] = useState<Mark[][]>([]);
  const [tool, setTool] = useState<Tool>('circle');
  const [color, setColor] = useState<MarkColor>('red');
  const [selected, setSelected] = useState(-1);
  const [textAt, setTextAt] = useState<Point>();
  const marks = steps.at(-1) ?? initial;

  function commit(next: Mark[], stillSelected = -1) {
    if (JSON.stringify(next) !== JSON.stringify(marks)) setSteps([...steps, next]);
    setSelected(stillSelected);
  }

  const changing = (index: number, change: (mark: Mark) => Mark) =>
    marks.map((mark, each) => (each === index ? change(mark) : mark));

  function startDrag(from: Point, shown: Size): Drag | undefined {
    if (tool === 'move') {
      const index = markAt(marks, from, shown);
      setSelected(index);
      const preview = (to: Point) =>
        changing(index, mark => moveMark(mark, to.x - from.x, to.y - from.y));
      return index < 0 ? undefined : { preview, finish: to => commit(preview(to), index) };
    }
    if (marks.length >= MAX_MARKS) {
      toast({ text: t('photos.tooManyMarks', { limit: MAX_MARKS }), isError: true });
      return undefined;
    }
    if (tool === 'text') return { finish: setTextAt };
    const preview = (to: Point) => marks.concat(markFromDrag(tool, color, from, to, shown) ?? []);
    return { preview, finish: to => commit(preview(to)) };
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
      setSelected(-1);
    },
    chooseColor(next: MarkColor) {
      setColor(next);
      commit(
        changing(selected, mark => ({ ...mark, color: next })),
        selected,
      );
    },
    answerText(value?: string) {
      if (value && textAt) commit([...marks, textMark(value, color, textAt)]);
      setTextAt(undefined);
    },
    deleteSelected: () => commit(marks.filter((_mark, index) => index !== selected)),
    clear: () => commit([]),
    undo() {
      setSteps(steps.slice(0, -1));
      setSelected(-1);
    },
  };
}

export type MarkEditor = ReturnType<typeof useMarkEditor>;
