import React from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/shared/IconButton';
import { LENGTH_INPUT_PROPS, MeaningChoices } from '@/components/shared/LengthField';
import { TextField } from '@/components/shared/TextField';
import { isImperial } from '@/constants/units';
import { useEditState } from '@/contexts/EditorContext';
import { focusedLayer } from '@/core/drawing/editState';
import { measureLayer } from '@/core/measure/measureSheet';
import { parseSplitTarget } from '@/core/parsing/parseSplitTarget';
import { updateSplit } from '@/core/reshaping/splitLayer';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useNotation } from '@/hooks/useNotation';
import { editSheet } from '@/store/editor/editProject';
import type { PendingSplit, SplitTarget } from '@/types/split.types';
import type { Reading } from '@/types/typing.types';

const SIDES = ['left', 'top', 'right', 'bottom'] as const;
const SIDE_NAMES = { left: 'Left', top: 'Top', right: 'Right', bottom: 'Bottom' } as const;
const COMPASS_NAMES = { left: 'West', top: 'North', right: 'East', bottom: 'South' } as const;

export const SplitEditor: React.FC<{ split: PendingSplit }> = ({ split }) => {
  const dispatch = useAppDispatch();
  const editState = useEditState();
  const { leadingUnit, decimalMark } = useNotation();
  const { sheet, focus } = editState;
  const { net } = measureLayer(sheet, focusedLayer(editState));
  const isOnMap = sheet.source === 'map';
  const sideNames = isOnMap ? COMPASS_NAMES : SIDE_NAMES;
  const landExample = isImperial(leadingUnit) ? '2 acres' : '0.5 ha';

  const parseText = (text: string): Reading<SplitTarget> =>
    parseSplitTarget(text, net, leadingUnit, decimalMark);
  const parsed = parseText(split.text);
  const refusal = parsed.ok || split.text.trim() === '' ? null : parsed;

  function handleChangeText(text: string): void {
    const next = parseText(text);
    dispatch(editSheet(updateSplit({ text, target: next.ok ? next.value : null })));
  }

  return (
    <View style={styles.editor}>
      <TextField
        {...LENGTH_INPUT_PROPS}
        label="Area or parts"
        placeholder={`${isOnMap ? landExample : '25%'} or 3 parts`}
        value={split.text}
        error={refusal?.reason}
        onChangeText={handleChangeText}
      />
      {refusal?.choices && <MeaningChoices choices={refusal.choices} onChoose={handleChangeText} />}
      {split.target && (
        <View style={styles.sides}>
          {SIDES.map((side) => (
            <IconButton
              key={side}
              label={`From ${sideNames[side].toLowerCase()}`}
              caption={sideNames[side]}
              icon={`border-${side}`}
              active={focus.anchors.length === 0 && split.side === side}
              onPress={() => dispatch(editSheet(updateSplit({ side })))}
              style={styles.side}
            />
          ))}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  editor: { gap: 6 },
  sides: { flexDirection: 'row' },
  side: { flexGrow: 1 },
});
