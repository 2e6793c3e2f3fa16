import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/ui';
import type { ScreenProps } from '../../navigation/routes';
import { DocumentGate } from '../../storage/DocumentGate';
import { useDocumentText, useScript } from '../../storage/hooks';
import type { ScriptDocument } from '../../storage/types';
import { useShareScript } from '../../transfer/useShareScript';
import { ExportFooter } from './ExportFooter';
import { ExportOptionsForm } from './ExportOptionsForm';
import { ExportPreview } from './ExportPreview';
import { useExportOptions } from './useExportOptions';
import { useScriptLayout } from './useScriptLayout';

interface Props {
  document: ScriptDocument;
}

function ExportContent({ document }: Props): ReactElement {
  const { t } = useTranslation('transfer');
  const title = useScript(document.scriptId)?.title ?? t('untitled');
  const text = useDocumentText(document);
  const source = useMemo(
    () => ({ title, text: text.toString() }),
    [title, text],
  );
  const options = useExportOptions();
  const layoutResult = useScriptLayout(source, options);
  const layout = layoutResult.value;
  const { state, shareScript, cancelExport } = useShareScript();

  return (
    <Screen
      title={t('export.title')}
      footer={
        <ExportFooter
          format={options.format}
          state={state}
          missingCharacters={
            options.format === 'pdf' && layout ? layout.missingCharacters : []
          }
          onShare={() => shareScript(source, options)}
          onCancel={cancelExport}
        />
      }
    >
      <ExportPreview
        source={source}
        options={options}
        layoutResult={layoutResult}
      />
      <ExportOptionsForm
        isScriptEmpty={layout?.pageCount === 0}
        isDisabled={state.status === 'exporting'}
      />
    </Screen>
  );
}

export function ExportScreen({ route }: ScreenProps<'Export'>): ReactElement {
  return (
    <DocumentGate scriptId={route.params.scriptId}>
      {document => <ExportContent document={document} />}
    </DocumentGate>
  );
}
