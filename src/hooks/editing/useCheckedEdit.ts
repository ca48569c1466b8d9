import { useAppDispatch } from '@/hooks/useAppStore';
import { editSheet } from '@/store/editor/editProject';
import type { EditContext, EditState } from '@/types/editing.types';
import type { Parsed } from '@/types/units.types';

type CheckedEdit = (editState: EditState, context: EditContext) => Parsed<EditState>;

/** Returns a function that applies `edit` and gives null, or gives the reason why it was refused. */
export function useCheckedEdit(): (edit: CheckedEdit) => string | null {
  const dispatch = useAppDispatch();
  return (edit) => {
    let refusal: string | null = null;
    dispatch(
      editSheet((editState, context) => {
        const result = edit(editState, context);
        if (result.ok) return result.value;
        refusal = result.reason;
        return editState;
      }),
    );
    return refusal;
  };
}
