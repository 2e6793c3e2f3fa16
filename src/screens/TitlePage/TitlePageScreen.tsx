import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, Screen, Spinner, Text, TextField } from '../../components/ui';
import {
  TITLE_FIELD_NAMES,
  type FountainDocument,
  type TitleFieldName,
} from '../../fountain';
import type { ScreenProps } from '../../navigation/routes';
import { DocumentGate } from '../../storage/DocumentGate';
import { useSaveState, useScript } from '../../storage/hooks';
import type { ScriptDocument } from '../../storage/types';
import { useFountainDocument } from '../../tools/useFountainDocument';
import { TitlePagePreview } from './TitlePagePreview';
import { useTitleForm } from './useTitleForm';

interface Props {
  document: ScriptDocument;
}

interface FormProps extends Props {
  parsed: FountainDocument;
}

const MULTILINE_FIELDS: readonly TitleFieldName[] = ['contact', 'notes'];

function TitlePageForm({ document, parsed }: FormProps): ReactElement {
  const { t } = useTranslation(['tools', 'storage']);
  const script = useScript(document.scriptId);
  const saveState = useSaveState();
  const { values, setValue } = useTitleForm(document, parsed);
  const [initialValues] = useState(values);

  return (
    <Screen
      title={t('titlePage.title')}
      footer={
        saveState === 'failed' && (
          <Notice tone="error" message={t('storage:saveFailed')} />
        )
      }
    >
      <TitlePagePreview values={values} scriptTitle={script?.title ?? ''} />
      {TITLE_FIELD_NAMES.map(name => (
        <TextField
          key={name}
          label={t(`titlePage.fields.${name}`)}
          placeholder={t(`titlePage.placeholders.${name}`)}
          value={values[name]}
          multiline={
            MULTILINE_FIELDS.includes(name) ||
            initialValues[name].includes('\n')
          }
          onChangeText={value => setValue(name, value)}
        />
      ))}
      <Text variant="footnote" color="mutedText">
        {t('titlePage.note')}
      </Text>
    </Screen>
  );
}

function TitlePageContent({ document }: Props): ReactElement {
  const { t } = useTranslation('tools');
  const parsed = useFountainDocument(document);
  return parsed ? (
    <TitlePageForm document={document} parsed={parsed} />
  ) : (
    <Screen title={t('titlePage.title')}>
      <Spinner />
    </Screen>
  );
}

export function TitlePageScreen({
  route,
}: ScreenProps<'TitlePage'>): ReactElement {
  return (
    <DocumentGate scriptId={route.params.scriptId}>
      {document => <TitlePageContent document={document} />}
    </DocumentGate>
  );
}
