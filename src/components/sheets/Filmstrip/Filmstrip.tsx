import React, { useCallback, useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconButton } from '@/components/shared/IconButton';
import { useEditState, useOpenProject } from '@/contexts/EditorContext';
import { useAppDispatch } from '@/hooks/useAppStore';
import { sheetActivated } from '@/store/editor/editorSlice';
import type { Sheet } from '@/types/drawing.types';

import { AddSheetDialog } from '../AddSheetDialog';
import { SheetDialog } from '../SheetDialog';
import { CARD_PITCH, SheetCard } from './SheetCard';

const SheetCards: React.FC<{ onEdit: (dialog: 'edit') => void }> = ({ onEdit }) => {
  const dispatch = useAppDispatch();
  const { sheets } = useOpenProject();
  const activeIndex = sheets.indexOf(useEditState().sheet);
  const windowWidth = useWindowDimensions().width;
  const list = useRef<FlatList<Sheet>>(null);

  const scrollToActiveCard = (): void =>
    list.current?.scrollToIndex({ index: activeIndex, viewPosition: 0.5, animated: false });
  useEffect(scrollToActiveCard, [activeIndex, windowWidth]);

  const handlePress = useCallback(
    (sheet: Sheet, isActive: boolean) =>
      isActive ? onEdit('edit') : dispatch(sheetActivated(sheet)),
    [dispatch, onEdit],
  );

  return (
    <FlatList
      ref={list}
      horizontal
      showsHorizontalScrollIndicator={false}
      data={sheets}
      initialNumToRender={3}
      windowSize={3}
      onLayout={scrollToActiveCard}
      onContentSizeChange={scrollToActiveCard}
      getItemLayout={(_, index) => ({ index, length: CARD_PITCH, offset: CARD_PITCH * index })}
      renderItem={({ item, index }) => (
        <SheetCard sheet={item} isActive={index === activeIndex} onPress={handlePress} />
      )}
    />
  );
};

/** Takes no room until the project has a second sheet. */
export const Filmstrip: React.FC = () => {
  const { sheets } = useOpenProject();
  const [dialog, setDialog] = useState<'add' | 'edit' | null>(null);
  const handleClose = (): void => setDialog(null);
  if (sheets.length === 1) return null;
  return (
    <View testID="filmstrip" style={styles.strip}>
      <SheetCards onEdit={setDialog} />
      <IconButton label="+ Sheet" icon="add" onPress={() => setDialog('add')} />
      {dialog === 'add' && <AddSheetDialog onClose={handleClose} />}
      {dialog === 'edit' && <SheetDialog onClose={handleClose} />}
    </View>
  );
};

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'center', paddingVertical: 4 },
});
