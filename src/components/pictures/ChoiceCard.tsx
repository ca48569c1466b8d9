import React from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { cardStyles } from '@/components/shared/Card';
import { Icon, type IconName } from '@/components/shared/Icon';
import { Touchable, type TouchableProps } from '@/components/shared/Touchable';
import { metrics, palette } from '@/theme';

interface ChoiceCardProps extends TouchableProps {
  icon: IconName;
  detail: string;
}

export const ChoiceCard: React.FC<ChoiceCardProps> = ({ icon, detail, ...rest }) => (
  <Touchable {...rest} accessibilityHint={detail} style={[cardStyles.card, styles.card]}>
    <View style={styles.badge}>
      <Icon name={icon} color={palette.navy} />
    </View>
    <View style={styles.words}>
      <AppText variant="heading">{rest.label}</AppText>
      <AppText variant="secondary">{detail}</AppText>
    </View>
    <Icon name="chevron-right" color={palette.sky} />
  </Touchable>
);

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: 8 },
  badge: {
    width: metrics.target,
    height: metrics.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: metrics.radius,
    backgroundColor: palette.action,
  },
  words: { flex: 1 },
});
