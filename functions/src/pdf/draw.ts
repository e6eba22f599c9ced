import sharp from 'sharp';
import { openPdf } from './open-pdf';

const PURPOSES = { view: { longestSide: 1500, quality: 55 }, ocr: { longestSide: 2400, quality: 95 } };

const WHITE = 0xffffffff;
/** FPDF_ANNOT, FPDF_REVERSE_BYTE_ORDER (red first) and FPDF_RENDER_LIMITEDIMAGECACHE. */
const FLAGS = 0x01 | 0x10 | 0x200;

interface DrawnSheet {
  sheet: number;
  /** A JPEG. */
  data: Uint8Array;
  width: number;
  height: number;
}

export async function drawPdf(bytes: Uint8Array, sheets: number[], purpose: 'view' | 'ocr'): Promise<DrawnSheet[]> {
  const { longestSide, quality } = PURPOSES[purpose];
  const { pdfium, withSheet } = await openPdf(bytes);
  const draw = async (page: number, sheet: number): Promise<DrawnSheet> => {
    const sides = [pdfium.FPDF_GetPageWidthF(page), pdfium.FPDF_GetPageHeightF(page)];
    const [width = 1, height = 1] = sides.map((side) => Math.ceil((side * longestSide) / Math.max(...sides)));
    const bitmap = pdfium.FPDFBitmap_Create(width, height, 0);
    pdfium.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, WHITE);
    pdfium.FPDF_RenderPageBitmap(bitmap, page, 0, 0, width, height, 0, FLAGS);
    const start = pdfium.FPDFBitmap_GetBuffer(bitmap);
    const pixels = pdfium.pdfium.HEAPU8.slice(start, start + 4 * width * height);
    pdfium.FPDFBitmap_Destroy(bitmap);
    const data = await sharp(pixels, { raw: { width, height, channels: 4 } })
      .removeAlpha()
      .jpeg({ quality })
      .toBuffer();
    return { sheet, data, width, height };
  };
  return Promise.all(sheets.map((sheet) => withSheet(sheet, (page) => draw(page, sheet))));
}
