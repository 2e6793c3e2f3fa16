import FileText from 'lucide-react-native/icons/file-text';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Wrench from 'lucide-react-native/icons/wrench';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, Row, RowGroup, Spinner, StateMessage } from '../components/ui';
import { useAsyncValue } from '../hooks/useAsyncValue';
import { useDateFormatters } from '../i18n/dates';
import { useStorage } from './context';
import { ReadFailure } from './ReadFailure';
import type { DamageReport, RecoverySource } from './ScriptRecovery';

interface Props {
  scriptId: string;
  onRecovered(): void;
}

function countWords(text: string): number {
  return text.match(/\S+/g)?.length ?? 0;
}

function selectMessageKey({ snapshot, readableText }: DamageReport) {
  if (snapshot) {
    return readableText.length > 0 ? 'bothSources' : 'snapshotOnly';
  }
  return readableText.length > 0 ? 'readableOnly' : 'noSource';
}

export function RecoveryPanel({ scriptId, onRecovered }: Props): ReactElement {
  const { t } = useTranslation('storage', { keyPrefix: 'damaged' });
  const { formatDateTime } = useDateFormatters();
  const { recovery } = useStorage();
  const [status, setStatus] = useState<'idle' | 'repairing' | 'failed'>('idle');
  const [state, reload] = useAsyncValue(
    useCallback(() => recovery.inspectDamage(scriptId), [recovery, scriptId]),
  );

  if (state.status === 'loading' || status === 'repairing') {
    return <Spinner />;
  }
  if (state.status === 'failed') {
    return <ReadFailure onRetry={reload} />;
  }
  const report = state.value;
  const { snapshot, readableText } = report;
  const hasReadableText = readableText.length > 0;

  function recoverFrom(source: RecoverySource): void {
    setStatus('repairing');
    recovery
      .recoverScript(report, source)
      .then(onRecovered, () => setStatus('failed'));
  }

  function describeLength(text: string): string {
    return t('words', { count: countWords(text) });
  }

  return (
    <>
      <StateMessage
        icon={Wrench}
        tone="warning"
        title={t('title')}
        message={t(selectMessageKey(report))}
      />
      {status === 'failed' && (
        <Notice tone="error" message={t('repairFailed')} />
      )}
      <RowGroup>
        {snapshot && (
          <Row
            icon={RotateCcw}
            label={t('useSnapshot')}
            description={t('snapshotSummary', {
              time: formatDateTime(snapshot.createdAt),
              words: describeLength(snapshot.text),
            })}
            onPress={() => recoverFrom('snapshot')}
          />
        )}
        {(hasReadableText || !snapshot) && (
          <Row
            icon={FileText}
            label={t(hasReadableText ? 'useReadableText' : 'startEmpty')}
            description={describeLength(readableText.toString())}
            onPress={() => recoverFrom('readableText')}
          />
        )}
      </RowGroup>
    </>
  );
}
