import React from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { Touchable, type TouchableProps } from '@/components/shared/Touchable';
import { useServices } from '@/contexts/ServicesContext';
import { listScaleOffers, type ScaleOffer } from '@/core/scale/scaleOffers';
import { usePrintedScales } from '@/hooks/scale/usePrintedScales';
import type { ScaleForm } from '@/hooks/scale/useScaleForm';
import { metrics, palette } from '@/theme';

/** Reserved while a page's text loads, so that an offer does not resize the stage. */
const ROW_HEIGHT = 64;

type OfferCardProps = Pick<TouchableProps, 'onPress' | 'style'> & { offer: ScaleOffer };

const OfferCard: React.FC<OfferCardProps> = ({
  offer: { text, source, paperNote },
  style,
  onPress,
}) => (
  <Touchable
    label={`Use ${text}`}
    accessibilityHint={paperNote ? `${source}. ${paperNote}` : source}
    onPress={onPress}
    style={[styles.card, style]}
  >
    <Icon name="check" />
    <View style={styles.words}>
      <AppText variant="strong">Use {text}</AppText>
      <AppText variant="caption" numberOfLines={2}>
        {source}
      </AppText>
      {paperNote !== null && (
        <AppText variant="caption" color={palette.action}>
          {paperNote}
        </AppText>
      )}
    </View>
  </Touchable>
);

/** The scales that the file states, the likeliest first. One tap confirms one. */
export const FoundScales: React.FC<{ form: ScaleForm }> = ({ form }) => {
  const { decimalMark } = useServices().device;
  const { scales, isNotToScale, isLoading } = usePrintedScales(form.image);
  if (form.way === 'check' || form.way === 'straighten') return null;

  const offers = listScaleOffers(form.image, scales, form.entry.unit, decimalMark);
  if (offers.length === 0) {
    const status = isLoading
      ? 'Looking for a printed scale…'
      : 'No printed scale was found on this page.';
    return (
      form.image.pdfUri !== null && (
        <View style={styles.status}>
          <AppText variant="secondary" color={isNotToScale ? palette.action : undefined}>
            {isNotToScale
              ? 'The page says that it is not to scale, so its areas may be wrong.'
              : status}
          </AppText>
        </View>
      )
    );
  }
  const cards = offers.map((offer) => (
    <OfferCard
      key={offer.text}
      offer={offer}
      onPress={() => form.handleAccept({ ok: true, value: offer.scale })}
      style={offers.length > 1 && styles.cardInRow}
    />
  ));
  return offers.length === 1 ? (
    cards
  ) : (
    <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerStyle={styles.row}>
      {cards}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  row: { gap: 8 },
  status: {
    minHeight: ROW_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: metrics.radius,
    backgroundColor: palette.deepNavy,
  },
  card: {
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: metrics.radius,
    borderWidth: 1,
    borderColor: palette.action,
  },
  // Narrow enough for the next card to show on a 320 pt screen.
  cardInRow: { maxWidth: 230 },
  words: { flexShrink: 1 },
});
