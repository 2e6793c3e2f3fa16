import type { ExportOptions } from '../../formats/types';
import { useSetting } from '../../settings';

export function useExportOptions(): ExportOptions {
  const [format] = useSetting('exportFormat');
  const [paperSize] = useSetting('paperSize');
  const [includeTitlePage] = useSetting('includeTitlePage');
  const [includeSceneNumbers] = useSetting('includeSceneNumbers');
  return { format, paperSize, includeTitlePage, includeSceneNumbers };
}
