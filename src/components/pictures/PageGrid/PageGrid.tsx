import React, { useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import type { PageChoice } from '@/hooks/pictures/usePageChoice';
import { typeScale } from '@/theme';
import type { Size } from '@/types/geometry.types';
import type { PageQuestion } from '@/types/pictures.types';

import { CAPTION_LINES, PageCard } from './PageCard';

const MIN_CARD_WIDTH = 150;
const GAP = 8;
const PREVIEW_ASPECT = 0.78;

interface PageGridProps {
  question: PageQuestion;
  choice: PageChoice;
}

const PageList: React.FC<PageGridProps & Size> = ({ question, choice, width, height }) => {
  const { entries, listedPages, currentPage, handleVisiblePages } = choice;
  const { fontScale } = useWindowDimensions();
  const list = useRef<FlatList<number>>(null);
  const [firstVisibleRow, setFirstVisibleRow] = useState(0);
  const scrollOffset = useRef(0);

  const columnCount = Math.max(2, Math.floor((width + GAP) / (MIN_CARD_WIDTH + GAP)));
  const cardWidth = (width + GAP) / columnCount - GAP;
  const captionHeight = CAPTION_LINES * typeScale.caption.lineHeight * fontScale;
  const cardHeight = Math.round(cardWidth * PREVIEW_ASPECT + captionHeight);
  const rowHeight = cardHeight + GAP;
  const currentTop =
    Math.max(0, Math.floor(listedPages.indexOf(currentPage) / columnCount)) * rowHeight;

  // A card that is partly in view stays where it is, so that the grid never moves under a finger.
  const revealCurrentPage = (): void => {
    const distance = currentTop - scrollOffset.current;
    if (distance > -cardHeight && distance < height) return;
    list.current?.scrollToOffset({ offset: currentTop, animated: false });
  };
  useEffect(revealCurrentPage, [currentTop, cardHeight, height]);

  const visibleRowCount = Math.ceil(height / rowHeight) + 1;
  useEffect(() => {
    const start = firstVisibleRow * columnCount;
    handleVisiblePages(listedPages.slice(start, start + visibleRowCount * columnCount));
  }, [handleVisiblePages, listedPages, firstVisibleRow, visibleRowCount, columnCount]);

  return (
    <FlatList
      ref={list}
      data={listedPages}
      keyExtractor={String}
      numColumns={columnCount}
      columnWrapperStyle={styles.row}
      getItemLayout={(_, index) => ({ index, length: rowHeight, offset: index * rowHeight })}
      initialNumToRender={Math.ceil(height / rowHeight)}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={revealCurrentPage}
      onScroll={({ nativeEvent }) => {
        scrollOffset.current = nativeEvent.contentOffset.y;
        setFirstVisibleRow(Math.max(0, Math.floor(scrollOffset.current / rowHeight)));
      }}
      ListEmptyComponent={
        entries.length < question.pageCount ? null : (
          <AppText variant="secondary">
            No page has this text. A scanned page has none to search.
          </AppText>
        )
      }
      renderItem={({ item: page }) => (
        <View style={{ width: cardWidth, height: cardHeight, marginBottom: GAP }}>
          <PageCard
            previewUri={choice.loaded.previewUris.get(page)}
            page={page}
            title={choice.loaded.entries.get(page)?.title ?? null}
            isUsed={question.usedPages.includes(page)}
            isChosen={choice.chosenPages.includes(page)}
            isChecked={choice.checkedPages.includes(page)}
            onSelect={() => choice.handleSelect(page)}
            onCheck={() => choice.handleCheck(page)}
          />
        </View>
      )}
    />
  );
};

export const PageGrid: React.FC<PageGridProps> = (props) => {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      testID="page-grid"
      style={styles.grid}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {/* FlatList cannot change `numColumns` while it is mounted. */}
      {size && <PageList key={size.width} {...props} width={size.width} height={size.height} />}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { flex: 1 },
  row: { gap: GAP },
});
