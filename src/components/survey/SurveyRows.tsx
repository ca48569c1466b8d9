import React from 'react';
import { StyleSheet, View } from 'react-native';

import { PagedList } from '@/components/exchange/ImportPreview/PagedList';
import { AppText } from '@/components/shared/AppText';
import { palette } from '@/theme';
import type { Survey, SurveyRow } from '@/types/survey.types';

const INITIAL_ROW_COUNT = 30;
const COLORS = { used: palette.white, unused: palette.sky, unreadable: palette.errorOnNavy };

type NumberedRow = SurveyRow & { key: number; label: string };

/** Numbers the sides, and puts those that must be corrected first. */
function numberRows(rows: SurveyRow[]): NumberedRow[] {
  let sideCount = 0;
  return rows
    .map((row, key) => ({ ...row, key, label: row.status === 'unused' ? '–' : `${++sideCount}` }))
    .sort(
      (a, b) =>
        Number(b.status === 'unreadable') - Number(a.status === 'unreadable') || a.key - b.key,
    );
}

const renderRow = ({ key, label, status, text, remark }: NumberedRow): React.ReactElement => (
  <View key={key} testID="survey-row" accessible style={styles.row}>
    <AppText variant="secondary" style={styles.label}>
      {label}
    </AppText>
    <View style={styles.text}>
      <AppText variant="secondary" color={COLORS[status]}>
        {text}
      </AppText>
      {remark !== undefined && (
        <AppText variant="caption" color={palette.action}>
          {remark}
        </AppText>
      )}
    </View>
  </View>
);

export const SurveyRows: React.FC<{ survey: Survey }> = ({ survey: { kind, rows } }) =>
  rows.length > 0 && (
    <View style={styles.list}>
      <AppText variant="strong">{kind === 'deed' ? 'Calls as read' : 'Points as read'}</AppText>
      <PagedList
        items={numberRows(rows)}
        initialCount={INITIAL_ROW_COUNT}
        noun={kind === 'deed' ? 'call' : 'point'}
        renderItem={renderRow}
      />
    </View>
  );

const styles = StyleSheet.create({
  list: { gap: 6 },
  row: { flexDirection: 'row', gap: 8 },
  label: { minWidth: 20, textAlign: 'right' },
  text: { flex: 1 },
});
