/** The part of pdfkit's API that the PDF writer uses. pdfkit ships no types. */
declare module 'pdfkit' {
  /** In `data`, a string is a PDF name and a `String` object is PDF text. */
  export interface PDFReference {
    data: Record<string, unknown>;
    end(stream?: Uint8Array | string): void;
  }

  export interface PDFDocumentOptions {
    size: [width: number, height: number];
    autoFirstPage: boolean;
    font: null;
    pdfVersion: '1.5';
    objectStreams: boolean;
    displayTitle: boolean;
    info: Record<string, string>;
  }

  export class PDFDocument {
    constructor(options: PDFDocumentOptions);
    readonly page: { readonly fonts: Record<string, PDFReference> };
    readonly outline: {
      addItem(title: string, options: { top: number; fit: boolean }): void;
    };
    addPage(): this;
    addContent(operators: Uint8Array): this;
    ref(data?: Record<string, unknown>): PDFReference;
    end(): void;
  }
}

declare module 'pdfkit/output' {
  import type { PDFDocument } from 'pdfkit';

  export function toBytes(document: PDFDocument): Promise<Uint8Array>;
}
