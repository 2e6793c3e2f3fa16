import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Button } from '../../../components/ui';
import { useMemoService } from '../../../memos/hooks';
import { getRemainingRetryCount } from '../../../memos/memoRules';
import type { Memo } from '../../../memos/types';
import { useTheme } from '../../../theme';

interface Props {
  memo: Memo;
  onInsert(transcript: string): void;
}

/** The end of a memo's row: its next step, or a sign that it needs none. */
export function MemoAction({ memo, onInsert }: Props): ReactElement | null {
  const { t } = useTranslation('memos');
  const { colors } = useTheme();
  const service = useMemoService();
  const { status, transcript } = memo;

  if (transcript !== null) {
    return (
      <Button
        label={t('insert')}
        variant="tinted"
        size="small"
        onPress={() => onInsert(transcript)}
      />
    );
  }
  if (status === 'failed') {
    return getRemainingRetryCount(memo) > 0 ? (
      <Button
        label={t('retry')}
        variant="secondary"
        size="small"
        onPress={() => service.retryMemo(memo.id)}
      />
    ) : null;
  }
  return status === 'queued' ? (
    <Clock size={18} color={colors.mutedText} />
  ) : (
    <ActivityIndicator aria-hidden size="small" color={colors.accent} />
  );
}
