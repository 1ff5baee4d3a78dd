import type { ChartDoc } from '@kinbough/core/model/chart-doc';
import isEqual from 'lodash/isEqual';
import { createStore, type StoreApi } from 'zustand';

const MAX_UNDO_STEPS = 50;

/** Successive changes with the same `mergeKey`, such as the keystrokes of a title, undo as one step. */
export type ChangeDoc = (getNextDoc: (doc: ChartDoc) => ChartDoc, mergeKey?: string) => void;

interface ChartEditorState {
  doc: ChartDoc;
  /** Oldest first. */
  undoStack: ChartDoc[];
  /** The next one to redo comes last. */
  redoStack: ChartDoc[];
  lastMergeKey?: string;
  changeDoc: ChangeDoc;
  undo: () => void;
  redo: () => void;
}

export type ChartEditorStore = StoreApi<ChartEditorState>;

export function createChartEditorStore(initialDoc: ChartDoc): ChartEditorStore {
  return createStore<ChartEditorState>((set, get) => ({
    doc: initialDoc,
    undoStack: [],
    redoStack: [],
    changeDoc(getNextDoc, mergeKey) {
      const { doc, undoStack, lastMergeKey } = get();
      const nextDoc = getNextDoc(doc);
      if (isEqual(nextDoc, doc)) return;
      const continuesStep = mergeKey !== undefined && mergeKey === lastMergeKey;
      set({
        doc: nextDoc,
        undoStack: continuesStep ? undoStack : [...undoStack, doc].slice(-MAX_UNDO_STEPS),
        redoStack: [],
        lastMergeKey: mergeKey,
      });
    },
    undo() {
      const { doc, undoStack, redoStack } = get();
      if (undoStack.length === 0) return;
      set({
        doc: undoStack[undoStack.length - 1],
        undoStack: undoStack.slice(0, -1),
        redoStack: [...redoStack, doc],
        lastMergeKey: undefined,
      });
    },
    redo() {
      const { doc, undoStack, redoStack } = get();
      if (redoStack.length === 0) return;
      set({
        doc: redoStack[redoStack.length - 1],
        undoStack: [...undoStack, doc],
        redoStack: redoStack.slice(0, -1),
      });
    },
  }));
}
