import React from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Icon, type IconName } from '@/components/shared/Icon';
import { Touchable } from '@/components/shared/Touchable';
import { metrics, palette } from '@/theme';

interface ResultRowProps extends React.PropsWithChildren {
  title: string;
  subtitle: string | null;
  /** The leading value first. */
  values: string[];
  icon: IconName;
  color?: string;
  isExpanded?: boolean;
  testID: string;
  onPress: () => void;
}

/** A compact row of Results. Its `children` go below it. */
export const ResultRow: React.FC<ResultRowProps> = ({
  title,
  subtitle,
  values,
  icon,
  color,
  isExpanded,
  testID,
  onPress,
  children,
}) => (
  <View testID={testID} style={[styles.container, isExpanded && styles.expanded]}>
    <Touchable
      label={[title, ...values, subtitle].filter(Boolean).join(', ')}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={styles.row}
    >
      {color !== undefined && <View style={[styles.swatch, { backgroundColor: color }]} />}
      <View style={styles.titles}>
        <AppText>{title}</AppText>
        {Boolean(subtitle) && <AppText variant="caption">{subtitle}</AppText>}
      </View>
      <View style={styles.values}>
        {values.map((value, index) => (
          <AppText key={index} variant={index === 0 ? 'strong' : 'caption'} style={styles.value}>
            {value}
          </AppText>
        ))}
      </View>
      <Icon name={icon} color={palette.sky} />
    </Touchable>
    {children}
  </View>
);

const styles = StyleSheet.create({
  container: { paddingVertical: 4, borderBottomWidth: 1, borderBottomColor: palette.cardBorder },
  expanded: { gap: 4, paddingBottom: metrics.gap },
  row: { minHeight: metrics.target, flexDirection: 'row', alignItems: 'center', gap: 8 },
  swatch: { width: 14, height: 14, borderRadius: 7, borderWidth: 1.5, borderColor: palette.white },
  titles: { flex: 1 },
  values: { maxWidth: '55%' },
  value: { textAlign: 'right' },
});
