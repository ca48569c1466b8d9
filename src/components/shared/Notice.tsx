import React from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { metrics, palette } from '@/theme';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';

interface NoticeProps extends React.PropsWithChildren {
  title: string;
  detail?: string;
  icon?: IconName;
}

/** A card that says what went wrong. Its children are the buttons that lead on. */
export const Notice: React.FC<NoticeProps> = ({ title, detail, icon = 'warning', children }) => {
  useAnnouncement(detail === undefined ? title : `${title}. ${detail}`);
  return (
    <Card style={styles.card}>
      <View role="alert" style={styles.message}>
        <Icon name={icon} color={palette.warning} />
        <View style={styles.words}>
          <AppText variant="strong">{title}</AppText>
          {detail !== undefined && <AppText variant="secondary">{detail}</AppText>}
        </View>
      </View>
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { borderColor: palette.warning },
  message: { flexDirection: 'row', gap: metrics.gap },
  words: { flex: 1, gap: 2 },
});
