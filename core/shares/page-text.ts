import { compile } from 'html-to-text';

const AROUND_THE_PAGE = [
  'title',
  'nav',
  'footer',
  'aside',
  'dialog',
  'button',
  'select',
  'noscript',
  'template',
  'iframe',
  'svg',
  'img',
  'hr',
  'body > header',
  '[hidden]',
  '[role=navigation]',
  '[role=banner]',
  '[role=contentinfo]',
  '[role=dialog]',
];
const STRUCK_OUT = ['s', 'del', 'strike'];
const HEADINGS = ['h1', 'h2', 'h3', 'h4', 'h5', 'h6'];

const convert = compile({
  wordwrap: false,
  baseElements: { selectors: ['main', '[role=main]'] },
  limits: { maxDepth: 200 },
  formatters: {
    cell(cell, walk, builder) {
      walk(cell.children, builder);
      builder.addLiteral('\t');
    },
  },
  selectors: [
    ...[...AROUND_THE_PAGE, ...STRUCK_OUT].map((selector) => ({ selector, format: 'skip' })),
    ...HEADINGS.map((selector) => ({
      selector,
      options: { uppercase: false, leadingLineBreaks: 2, trailingLineBreaks: 1 },
    })),
    ...['table', 'tr', 'dt', 'dd', 'blockquote'].map((selector) => ({
      selector,
      format: 'block',
      options: { leadingLineBreaks: 1, trailingLineBreaks: 1 },
    })),
    ...['td', 'th'].map((selector) => ({ selector, format: 'cell' })),
    { selector: 'a', format: 'inline' },
    { selector: 'ul', options: { itemPrefix: '- ' } },
  ],
});

/** A web page's own words, laid out as they would be if copied from a browser. */
export function pageText(html: string): string {
  const lines = convert(html).split('\n');
  return lines
    .map((line) => line.trimEnd())
    .join('\n')
    .trim();
}
