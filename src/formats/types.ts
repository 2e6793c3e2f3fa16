import type { PaperSize } from '../pagination/types';

export const EXPORT_FORMATS = ['pdf', 'fdx', 'fountain', 'txt'] as const;

/** Each format's name is also its file extension. */
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export interface ScriptSource {
  title: string;
  /** Fountain, with LF line ends. */
  text: string;
}

export interface ExportOptions {
  format: ExportFormat;
  /** Applies to PDF. */
  paperSize: PaperSize;
  /** A script with nothing to print gets its title page in any case. */
  includeTitlePage: boolean;
  /** Applies to every format but Fountain. */
  includeSceneNumbers: boolean;
}

export interface OutputFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface ExportedFile extends OutputFile {
  /** Characters of a PDF that no bundled font has. */
  missingCharacters: readonly string[];
}
