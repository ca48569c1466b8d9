import React from 'react';
import { StyleSheet, View } from 'react-native';

import { Dialog } from '@/components/shared/Dialog';
import { usePageChoice } from '@/hooks/pictures/usePageChoice';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { metrics } from '@/theme';
import type { PageQuestion } from '@/types/pictures.types';

import { PageFields } from './PageFields';
import { PageGrid } from './PageGrid';

export const PageDialog: React.FC<PageQuestion & { onClose: () => void }> = ({
  onClose,
  ...question
}) => {
  const choice = usePageChoice(question);
  const isLandscape = useIsLandscape();
  const { chosenPages } = choice;
  const confirmAction = {
    label: chosenPages.length > 1 ? `Use ${chosenPages.length} pages` : 'Use page',
    disabled: chosenPages.length === 0,
    onPress: () => question.onAnswer(chosenPages),
  };

  return (
    <Dialog title="Choose a page" actions={[confirmAction]} hasOwnList onClose={onClose}>
      <View style={[styles.parts, isLandscape && styles.sideBySide]}>
        <View style={[styles.fields, isLandscape && styles.sideFields]}>
          <PageFields choice={choice} pageCount={question.pageCount} />
        </View>
        <PageGrid question={question} choice={choice} />
      </View>
    </Dialog>
  );
};

const styles = StyleSheet.create({
  parts: { flex: 1, gap: metrics.gap },
  sideBySide: { flexDirection: 'row' },
  fields: { gap: 6 },
  sideFields: { width: 200 },
});
