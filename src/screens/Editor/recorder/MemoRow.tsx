import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShowToast } from '../../../components/toast';
import { Button, IconButton, Text } from '../../../components/ui';
import { useDateFormatters } from '../../../i18n/dates';
import { useMemoService } from '../../../memos/hooks';
import { formatDuration } from '../../../memos/memoRules';
import type { Memo } from '../../../memos/types';
import { usePlatform } from '../../../platform';
import { space, useTheme } from '../../../theme';
import { MemoAction } from './MemoAction';
import { PlayButton } from './PlayButton';
import { useMemoStatusText } from './useMemoStatusText';

interface Props {
  memo: Memo;
  onInsert(transcript: string): void;
  onDelete(memo: Memo): void;
}

/** "Today, 9:32 · 0:48", with the position during playback. */
function useMemoTitle(memo: Memo): string {
  const { t } = useTranslation('memos');
  const { formatDateTime } = useDateFormatters();
  const position = useStore(useMemoService().player.store, state =>
    state.memoId === memo.id ? formatDuration(state.positionSeconds ?? 0) : '',
  );
  const duration = formatDuration(memo.durationSec);
  return t('memoTitle', {
    date: formatDateTime(memo.createdAt),
    duration: position ? t('position', { position, duration }) : duration,
  });
}

/** Expands to show the whole transcript, Copy and Delete. */
export function MemoRow({ memo, onInsert, onDelete }: Props): ReactElement {
  const { t } = useTranslation('memos');
  const { colors } = useTheme();
  const { clipboard } = usePlatform();
  const showToast = useShowToast();
  const title = useMemoTitle(memo);
  const statusText = useMemoStatusText(memo);
  const [isExpanded, setIsExpanded] = useState(false);
  const { transcript, error, endReason } = memo;

  function copyTranscript(text: string): void {
    clipboard.copyText(text);
    showToast({ tone: 'success', message: t('toast.copied') });
  }

  return (
    <View testID="memo" style={[styles.memo, { borderColor: colors.divider }]}>
      <View style={styles.row}>
        <PlayButton memo={memo} />
        <View style={styles.text}>
          <Text weight="600" style={styles.title}>
            {title}
          </Text>
          <Text
            variant="footnote"
            color={error ? 'danger' : 'mutedText'}
            numberOfLines={2}
          >
            {isExpanded && transcript ? t('status.done') : statusText}
          </Text>
          {(error || endReason) && (
            <Text variant="footnote" color="mutedText">
              {error && t(`error.${error}`)}
              {!error && endReason && t(`endReason.${endReason}`)}
            </Text>
          )}
        </View>
        <MemoAction memo={memo} onInsert={onInsert} />
        <IconButton
          icon={isExpanded ? ChevronUp : ChevronDown}
          iconSize={18}
          color="mutedText"
          label={t(isExpanded ? 'showLess' : 'showMore')}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </View>
      {isExpanded && (
        <View style={styles.details}>
          <View style={styles.buttons}>
            {transcript !== null && (
              <Button
                icon={Copy}
                label={t('copyTranscript')}
                variant="secondary"
                size="small"
                onPress={() => copyTranscript(transcript)}
              />
            )}
            <Button
              icon={Trash}
              label={t('deleteMemo')}
              variant="danger"
              size="small"
              onPress={() => onDelete(memo)}
            />
          </View>
          {transcript !== null && <Text selectable>{transcript}</Text>}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  memo: { borderTopWidth: StyleSheet.hairlineWidth },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: space.md,
    paddingEnd: space.xs,
    paddingVertical: space.md,
  },
  text: { flex: 1, marginHorizontal: space.sm },
  title: { fontVariant: ['tabular-nums'] },
  details: {
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingBottom: space.lg,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
