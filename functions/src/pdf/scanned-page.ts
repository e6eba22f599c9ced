import { createCanvas } from '@napi-rs/canvas';
import type { PDFPageProxy } from 'pdfjs-dist';
import sharp from 'sharp';
import type { TextBox } from '../photo/layout/box';
import { MAX_BITMAP_PIXELS, toBitmap } from '../photo/ocr/bitmap';
import { recognise } from '../photo/ocr/recognise';

type PdfCanvas = Parameters<PDFPageProxy['render']>[0]['canvas'];

export async function recognisePage(page: PDFPageProxy, signal?: AbortSignal): Promise<TextBox[]> {
  const size = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({ scale: Math.sqrt(MAX_BITMAP_PIXELS) / Math.max(size.width, size.height) });
  const [width, height] = [Math.ceil(viewport.width), Math.ceil(viewport.height)];
  const canvas = createCanvas(width, height);
  await page.render({ canvas: canvas as unknown as PdfCanvas, viewport }).promise;
  return recognise(await toBitmap(sharp(canvas.data(), { raw: { width, height, channels: 4 } })), signal);
}
