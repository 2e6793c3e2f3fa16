import Link from 'lucide-react-native/icons/link';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Beat } from '../../beats/beat';
import {
  CARD_PADDING,
  getLineCounts,
  LINE_HEIGHTS,
} from '../../beats/cardLayout';
import { Text } from '../../components/ui';
import { cornerRadius, getTint, space, useTheme } from '../../theme';
import type { CardLabels } from './useCardLabels';

interface Props {
  beat: Beat;
  labels: CardLabels;
  /** On the canvas the card has a fixed size, and zoom replaces font scaling. */
  isFixedSize?: boolean;
}

export function CardFace({
  beat,
  labels,
  isFixedSize = false,
}: Props): ReactElement {
  const { t } = useTranslation('beats');
  const { colors } = useTheme();
  const lineCounts = isFixedSize ? getLineCounts(beat) : null;
  const isBroken = labels.link.status === 'broken';
  const LinkIcon = isBroken ? Unlink : Link;
  const linkColor = isBroken ? 'warning' : 'mutedText';
  const anchorLabel =
    beat.sceneAnchor === beat.title ? t('card.linked') : beat.sceneAnchor;
  const captionProps = {
    variant: 'caption',
    color: 'mutedText',
    numberOfLines: 1,
    allowFontScaling: !isFixedSize,
  } as const;

  return (
    <View
      style={[
        styles.card,
        { backgroundColor: colors.card, borderColor: colors.divider },
      ]}
    >
      <View
        style={[
          styles.accent,
          { borderTopColor: beat.color },
          beat.kind === 'act' && { backgroundColor: getTint(beat.color) },
        ]}
      />
      <View style={styles.label}>
        <Text {...captionProps} weight="600" style={styles.kind}>
          {labels.kind}
        </Text>
        {labels.page && <Text {...captionProps}>{labels.page}</Text>}
      </View>
      <Text
        weight="600"
        numberOfLines={lineCounts?.title}
        allowFontScaling={!isFixedSize}
      >
        {beat.title}
      </Text>
      {beat.note.trim() !== '' && (
        <Text
          variant="footnote"
          color="mutedText"
          numberOfLines={lineCounts?.note ?? 4}
          allowFontScaling={!isFixedSize}
        >
          {beat.note}
        </Text>
      )}
      {beat.sceneAnchor !== null && (
        <View style={styles.link}>
          <LinkIcon size={11} color={colors[linkColor]} />
          <Text {...captionProps} color={linkColor} style={styles.heading}>
            {isBroken ? t('card.broken') : anchorLabel}
          </Text>
        </View>
      )}
    </View>
  );
}

const BORDER_WIDTH = 1;

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    padding: CARD_PADDING - BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderRadius: cornerRadius.md,
  },
  accent: {
    position: 'absolute',
    inset: -BORDER_WIDTH,
    borderTopWidth: 4,
    borderRadius: cornerRadius.md,
  },
  label: {
    minHeight: LINE_HEIGHTS.label,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
  kind: { flex: 1, textTransform: 'uppercase', letterSpacing: 0.5 },
  link: {
    minHeight: LINE_HEIGHTS.link,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    marginTop: 'auto',
    paddingTop: space.xs,
  },
  heading: { flexShrink: 1 },
});
