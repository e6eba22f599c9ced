import type { PDFPageProxy } from 'pdfjs-dist';
import type { TextBox } from '../photo/layout/box';

export async function textLayerOf(page: PDFPageProxy): Promise<TextBox[]> {
  const { items } = await page.getTextContent();
  return items.flatMap((item) => {
    if (!('str' in item) || !item.str.trim()) return [];
    const [, , , , x, y] = item.transform;
    return { text: item.str, size: item.height, left: x, right: x + item.width, top: -y - item.height, bottom: -y };
  });
}
