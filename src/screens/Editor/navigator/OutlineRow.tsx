import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, Text, Touchable } from '../../../components/ui';
import { getSceneLabel, type OutlineItem } from '../../../fountain';
import {
  cornerRadius,
  MIN_TOUCH_SIZE,
  scriptFonts,
  space,
  useTheme,
} from '../../../theme';

export interface RowAction {
  name: string;
  label: string;
  run(): void;
}

interface Props {
  item: OutlineItem;
  pageNumber: number | undefined;
  /** The row holds the caret, or is the scene that is being moved. */
  isHighlighted: boolean;
  /** Where a press puts the scene that is being moved. */
  placement: 'before' | 'after' | null;
  /** Offered to screen readers. */
  actions: RowAction[];
  onPress(): void;
  onStartMove?(): void;
}

const MAX_INDENT_DEPTH = 4;

export function OutlineRow({
  item,
  pageNumber,
  isHighlighted,
  placement,
  actions,
  onPress,
  onStartMove,
}: Props): ReactElement {
  const { t } = useTranslation('tools');
  const { colors } = useTheme();
  const number = item.kind === 'scene' ? getSceneLabel(item) : null;
  const title = item.title || t('navigator.untitledSection');
  const name =
    number === null
      ? t('navigator.section', { title })
      : t('navigator.scene', { number, title });
  const label = placement
    ? t(
        placement === 'before' ? 'navigator.moveBefore' : 'navigator.moveAfter',
        { target: name },
      )
    : [
        name,
        pageNumber && t('navigator.pageLabel', { number: pageNumber }),
        isHighlighted && t('navigator.current'),
        item.synopsis,
      ]
        .filter(Boolean)
        .join(', ');
  const indentDepth =
    item.kind === 'section' ? Math.min(item.depth, MAX_INDENT_DEPTH) - 1 : 0;

  return (
    <View
      style={[
        styles.row,
        item.kind === 'section' && styles.section,
        isHighlighted && {
          backgroundColor: colors.accentTint,
          borderStartColor: colors.accent,
        },
      ]}
    >
      <Touchable
        aria-label={label}
        accessibilityActions={actions.map(action => ({
          name: action.name,
          label: action.label,
        }))}
        onAccessibilityAction={({ nativeEvent }) =>
          actions.find(action => action.name === nativeEvent.actionName)?.run()
        }
        onPress={onPress}
        onLongPress={onStartMove}
        style={[styles.target, { marginStart: indentDepth * space.md }]}
      >
        {number !== null && (
          <Text
            variant="footnote"
            weight="600"
            color={isHighlighted ? 'accent' : 'mutedText'}
            style={styles.number}
          >
            {number}
          </Text>
        )}
        <View style={styles.text}>
          {number === null ? (
            <Text
              variant={indentDepth === 0 ? 'headline' : 'body'}
              weight="700"
            >
              {title}
            </Text>
          ) : (
            <Text style={styles.heading}>{title}</Text>
          )}
          {item.synopsis !== '' && (
            <Text variant="footnote" color="mutedText" numberOfLines={3}>
              {item.synopsis}
            </Text>
          )}
        </View>
        {placement ? (
          <View style={[styles.placement, { backgroundColor: colors.field }]}>
            <Text variant="caption" weight="700" color="accent">
              {t(`navigator.${placement}`)}
            </Text>
          </View>
        ) : (
          number !== null &&
          pageNumber !== undefined && (
            <Text variant="caption" color="mutedText" style={styles.page}>
              {t('navigator.page', { number: pageNumber })}
            </Text>
          )
        )}
      </Touchable>
      {onStartMove && number !== null ? (
        <IconButton
          icon={ArrowUpDown}
          iconSize={16}
          color="mutedText"
          label={t('navigator.move', { number })}
          onPress={onStartMove}
        />
      ) : (
        <View style={styles.endPadding} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingEnd: space.xs,
    borderStartWidth: 3,
    borderStartColor: 'transparent',
  },
  section: { marginTop: space.xs },
  target: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.sm,
    paddingStart: 13,
    paddingVertical: space.md,
  },
  number: {
    minWidth: 22,
    maxWidth: '25%',
    lineHeight: 20,
    fontVariant: ['tabular-nums'],
  },
  text: { flex: 1, gap: 2 },
  heading: { fontFamily: scriptFonts.bold, fontSize: 14, lineHeight: 20 },
  page: { lineHeight: 20 },
  placement: {
    minHeight: 20,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: cornerRadius.pill,
  },
  endPadding: { width: space.md },
});
