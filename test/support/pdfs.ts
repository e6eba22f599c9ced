import { constants, deflateRawSync, deflateSync } from 'node:zlib';
import { LETTER, type Page, PAGE_SIZE, pageScan, printsOf } from './photos';

interface PdfPage {
  drawing: string;
  jpeg?: Buffer;
  /** The drawing is deflated. */
  isPacked?: boolean;
}

const { width, height } = PAGE_SIZE;

const stream = (entries: string, content: string): string =>
  `<< ${entries} /Length ${content.length} >>\nstream\n${content}\nendstream`;

function assemble(pages: PdfPage[], trailerEntries = ''): Buffer {
  const objects = ['<< /Type /Catalog /Pages 2 0 R >>', ''];
  const add = (object: string): string => `${objects.push(object)} 0 R`;
  const font = add('<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica /Encoding /WinAnsiEncoding >>');
  const image = `/Subtype /Image /Width ${2 * width} /Height ${2 * height} /ColorSpace /DeviceRGB /BitsPerComponent 8 /Filter /DCTDecode`;
  const clear = (mask = ''): string =>
    add(
      stream(
        `/Subtype /Image /Width 2480 /Height 3508 /ColorSpace /DeviceGray /BitsPerComponent 8 /Filter /FlateDecode ${mask}`,
        deflateSync(Buffer.alloc(2480 * 3508)).toString('latin1'),
      ),
    );
  const kids = pages.map(({ drawing, jpeg, isPacked }) => {
    const scan = jpeg ? `/Scan ${add(stream(image, jpeg.toString('latin1')))}` : '';
    const layers = (drawing.match(/\/Layer\d+/g) ?? []).map((name) => `${name} ${clear(`/SMask ${clear()}`)}`);
    const resources = `/Resources << /Font << /Body ${font} >> /XObject << ${scan} ${layers.join(' ')} >> >>`;
    const contents = add(stream(isPacked ? '/Filter /FlateDecode' : '', drawing));
    return add(`<< /Type /Page /Parent 2 0 R ${resources} /Contents ${contents} >>`);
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

/** Typed words over a picture that covers a share of the page's width. Hidden words are a scanner's own reading. */
export async function illustratedPdf(words: Page, picture: Page, share: number, isHidden = false): Promise<Buffer> {
  const drawing = `q ${share * width} 0 0 ${share * height} 0 0 cm /Scan Do Q ${isHidden ? 3 : 0} Tr ${typed(words).drawing}`;
  return assemble([{ drawing, jpeg: await pageScan(picture) }]);
}

/** Typed words, and a picture in a frame that is given in shares of the page, from its top left corner. */
export function insetPdf(words: Page, jpeg: Buffer, [left = 0, top = 0, across = 1, down = 1]: number[]): Buffer {
  const placing = [across * width, 0, 0, down * height, left * width, (1 - top - down) * height];
  return assemble([{ drawing: `q ${placing.join(' ')} cm /Scan Do Q ${typed(words).drawing}`, jpeg }]);
}

/** The letter, scanned, under transparent pictures of 9 megapixels each. */
export async function layeredPdf(count: number): Promise<Buffer> {
  const layers = Array.from({ length: count }, (_, index) => `/Layer${index} Do`).join(' ');
  const scan = await scanned(LETTER);
  return assemble([{ ...scan, drawing: scan.drawing.replace(' Q', ` ${layers} Q`) }]);
}

/** Its one page unpacks to 600 MB. */
export function bombPdf(): Buffer {
  const megabyte = deflateRawSync(Buffer.alloc(1e6, ' '), { finishFlush: constants.Z_FULL_FLUSH }).toString('latin1');
  return assemble([{ drawing: `\x78\x9c${megabyte.repeat(600)}`, isPacked: true }]);
}

/** It asks for a password that nobody has. */
export async function lockedPdf(): Promise<Buffer> {
  const key = `<${'5a'.repeat(32)}>`;
  const lock = `/Encrypt << /Filter /Standard /V 1 /R 2 /P -4 /O ${key} /U ${key} >> /ID [${key} ${key}]`;
  return assemble([typed(LETTER)], lock);
}
