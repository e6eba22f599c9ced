import { LETTER, type Page, PAGE_SIZE, pageScan, printsOf } from './photos';

interface PdfPage {
  drawing: string;
  jpeg?: Buffer;
}

const { width, height } = PAGE_SIZE;

const stream = (entries: string, content: string): string =>
  `<< ${entries} /Length ${content.length} >>\nstream\n${content}\nendstream`;

function assemble(pages: PdfPage[], trailerEntries = ''): Buffer {
  const objects = ['<< /Type /Catalog /Pages 2 0 R >>', ''];
  const add = (object: string): string => `${objects.push(object)} 0 R`;
  const font = add('<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica /Encoding /WinAnsiEncoding >>');
  const image = `/Subtype /Image /Width ${2 * width} /Height ${2 * height} /ColorSpace /DeviceRGB /BitsPerComponent 8 /Filter /DCTDecode`;
  const kids = pages.map(({ drawing, jpeg }) => {
    const scan = jpeg ? `/XObject << /Scan ${add(stream(image, jpeg.toString('latin1')))} >>` : '';
    const resources = `/Resources << /Font << /Body ${font} >> ${scan} >>`;
    return add(`<< /Type /Page /Parent 2 0 R ${resources} /Contents ${add(stream('', drawing))} >>`);
  });
  objects[1] = `<< /Type /Pages /MediaBox [0 0 ${width} ${height}] /Count ${kids.length} /Kids [${kids.join(' ')}] >>`;

  let body = '%PDF-1.4\n';
  let table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    table += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R ${trailerEntries} >>`;
  return Buffer.from(`${body}${table}${trailer}\nstartxref\n${body.length}\n%%EOF\n`, 'latin1');
}

function typed(page: Page): PdfPage {
  const lines = printsOf(page).map(
    ({ text, x, y, size }) => `BT /Body ${size} Tf ${x} ${height - y} Td (${text.replace(/[\\()]/g, '\\$&')}) Tj ET`,
  );
  return { drawing: lines.join('\n') };
}

async function scanned(page: Page): Promise<PdfPage> {
  return { drawing: `q ${width} 0 0 ${height} 0 0 cm /Scan Do Q`, jpeg: await pageScan(page) };
}

/** Typed pages, then scanned ones. */
export async function mixedPdf(typedPages: Page[], scannedPages: Page[]): Promise<Buffer> {
  return assemble([...typedPages.map(typed), ...(await Promise.all(scannedPages.map(scanned)))]);
}

export function textPdf(page: Page = LETTER, pageCount = 1): Promise<Buffer> {
  return mixedPdf(Array(pageCount).fill(page), []);
}

export function scannedPdf(page: Page = LETTER, pageCount = 1): Promise<Buffer> {
  return mixedPdf([], Array(pageCount).fill(page));
}

/** It asks for a password that nobody has. */
export async function lockedPdf(): Promise<Buffer> {
  const key = `<${'5a'.repeat(32)}>`;
  const lock = `/Encrypt << /Filter /Standard /V 1 /R 2 /P -4 /O ${key} /U ${key} >> /ID [${key} ${key}]`;
  return assemble([typed(LETTER)], lock);
}
