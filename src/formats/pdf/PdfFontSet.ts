import type { PDFDocument } from 'pdfkit';

import {
  type FontFamily,
  type FontStyle,
  getFaceName,
} from '../../pagination/fonts/fontFamilies';
import type { FontLibrary } from '../../pagination/fonts/FontLibrary';
import { PdfFont } from './PdfFont';

/** The fonts that one document uses. */
export class PdfFontSet {
  private readonly fontsByFaceName = new Map<string, PdfFont>();

  constructor(
    private readonly document: PDFDocument,
    private readonly library: FontLibrary,
  ) {}

  /** Returns the font for `family` and adds it to the current page's resources. */
  selectFont(family: FontFamily, style: FontStyle): PdfFont {
    const faceName = getFaceName(family, style);
    let font = this.fontsByFaceName.get(faceName);
    if (!font) {
      font = new PdfFont(
        this.document,
        `F${this.fontsByFaceName.size + 1}`,
        faceName,
        this.library.getFace(faceName),
        family.fontSize,
      );
      this.fontsByFaceName.set(faceName, font);
    }
    this.document.page.fonts[font.resourceName] = font.reference;
    return font;
  }

  embedFonts(): void {
    this.fontsByFaceName.forEach(font => font.embed());
  }
}
