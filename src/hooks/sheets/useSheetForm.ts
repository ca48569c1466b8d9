import { useState } from 'react';

import { useEditState, useOpenProject } from '@/contexts/EditorContext';
import { notifyDeletion } from '@/controllers/toasts/notifyDeletion';
import { parseName } from '@/core/parsing/parseName';
import { formatSheetDate, parseSheetDate } from '@/core/sheets/sheetDate';
import { updateSheet } from '@/core/sheets/sheetEdits';
import { useAppStore } from '@/hooks/useAppStore';
import { editProject } from '@/store/editor/editProject';
import { deleteSheet } from '@/store/editor/sheetActions';
import type { Sheet } from '@/types/drawing.types';
import type { Parsed } from '@/types/units.types';

interface SheetFields {
  name: string;
  date: string;
  index: number;
}

interface SheetForm {
  fields: SheetFields;
  nameError: string | null;
  dateError: string | null;
  dateNote: string;
  sheetCount: number;
  handleChange: (change: Partial<SheetFields>) => void;
  handleSave: () => void;
  handleDelete: () => void;
}

function parseSheetName(text: string, sheet: Sheet, sheets: readonly Sheet[]): Parsed<string> {
  const name = parseName(text);
  const isTaken = name.ok && sheets.some((other) => other !== sheet && other.name === name.value);
  return isTaken ? { ok: false, reason: 'Another sheet has this name' } : name;
}

export function useSheetForm(onDone: () => void): SheetForm {
  const store = useAppStore();
  const { sheets } = useOpenProject();
  const { sheet } = useEditState();
  const [fields, setFields] = useState({
    name: sheet.name,
    date: sheet.date ?? '',
    index: sheets.indexOf(sheet),
  });
  const [isSubmitted, setSubmitted] = useState(false);
  const name = parseSheetName(fields.name, sheet, sheets);
  const date = parseSheetDate(fields.date);

  return {
    fields,
    nameError: name.ok ? null : name.reason,
    dateError: isSubmitted && !date.ok ? date.reason : null,
    dateNote: date.ok && date.value ? formatSheetDate(date.value) : 'To compare sheets over time',
    sheetCount: sheets.length,
    handleChange: (change) => setFields({ ...fields, ...change }),
    handleSave() {
      setSubmitted(true);
      if (!name.ok || !date.ok) return;
      onDone();
      const details = { name: name.value, date: date.value, index: fields.index };
      store.dispatch(editProject(updateSheet(sheet.id, details)));
    },
    handleDelete() {
      onDone();
      store.dispatch(deleteSheet(sheet.id));
      notifyDeletion(store, sheet.name);
    },
  };
}
