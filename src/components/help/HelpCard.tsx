import React, { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { Icon } from '@/components/shared/Icon';
import { Touchable } from '@/components/shared/Touchable';
import { metrics, palette } from '@/theme';

import type { HelpTopic } from './helpTopics';

interface HelpCardProps {
  topic: HelpTopic;
  startsExpanded: boolean;
}

export const HelpCard: React.FC<HelpCardProps> = ({
  topic: { title, icon, steps },
  startsExpanded,
}) => {
  const [isExpanded, setExpanded] = useState(startsExpanded);
  return (
    <Card style={styles.card}>
      <Touchable
        label={title}
        aria-expanded={isExpanded}
        onPress={() => setExpanded(!isExpanded)}
        style={styles.header}
      >
        <Icon name={icon} color={palette.sky} />
        <AppText variant="strong" style={styles.text}>
          {title}
        </AppText>
        <Icon name={isExpanded ? 'expand-less' : 'expand-more'} color={palette.sky} />
      </Touchable>
      {isExpanded &&
        steps.map((step, index) => (
          <View key={step} style={styles.step}>
            <AppText variant="strong" color={palette.action} style={styles.number}>
              {index + 1}
            </AppText>
            <AppText style={styles.text}>{step}</AppText>
          </View>
        ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: metrics.gap,
    paddingVertical: metrics.gap,
  },
  step: { flexDirection: 'row', gap: metrics.gap, paddingBottom: metrics.gap },
  number: { minWidth: 24, textAlign: 'center' },
  text: { flex: 1 },
});
