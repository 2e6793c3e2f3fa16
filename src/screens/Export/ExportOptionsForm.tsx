import FileText from 'lucide-react-native/icons/file-text';
import Hash from 'lucide-react-native/icons/hash';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Row,
  RowGroup,
  SegmentedControl,
  ToggleRow,
} from '../../components/ui';
import { EXPORT_FORMATS } from '../../formats/types';
import { useSetting } from '../../settings';

const PAPER_SIZES = ['letter', 'a4'] as const;

interface Props {
  /** An empty script always exports its title page. */
  isScriptEmpty: boolean;
  isDisabled: boolean;
}

/** Shows the options that apply to the chosen format. Each is a saved setting. */
export function ExportOptionsForm({
  isScriptEmpty,
  isDisabled,
}: Props): ReactElement {
  const { t } = useTranslation('transfer');
  const [format, setFormat] = useSetting('exportFormat');
  const [paperSize, setPaperSize] = useSetting('paperSize');
  const [hasTitlePage, setHasTitlePage] = useSetting('includeTitlePage');
  const [hasNumbers, setHasNumbers] = useSetting('includeSceneNumbers');

  return (
    <>
      <SegmentedControl
        label={t('export.format')}
        options={EXPORT_FORMATS.map(value => ({
          value,
          label: t(`export.formats.${value}`),
        }))}
        value={format}
        onChange={setFormat}
        isDisabled={isDisabled}
      />
      <RowGroup
        title={t('export.options')}
        footer={
          format === 'pdf' ? undefined : t(`export.formatNotes.${format}`)
        }
      >
        <ToggleRow
          icon={FileText}
          label={t('export.titlePage')}
          value={hasTitlePage || isScriptEmpty}
          onChange={setHasTitlePage}
          isDisabled={isDisabled || isScriptEmpty}
        />
        {format !== 'fountain' && (
          <ToggleRow
            icon={Hash}
            label={t('export.sceneNumbers')}
            value={hasNumbers}
            onChange={setHasNumbers}
            isDisabled={isDisabled}
          />
        )}
        {format === 'pdf' && (
          <Row
            icon={Ruler}
            label={t('export.paper')}
            trailing={
              <SegmentedControl
                label={t('export.paper')}
                options={PAPER_SIZES.map(value => ({
                  value,
                  label: t(`export.papers.${value}`),
                }))}
                value={paperSize}
                onChange={setPaperSize}
                isDisabled={isDisabled}
                style={styles.paperControl}
              />
            }
          />
        )}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  paperControl: { maxWidth: '55%', marginVertical: -4 },
});
