import { strToU8, zipSync } from 'fflate';
import { PDFDocument, PDFName, PDFString } from 'pdf-lib';

const RELATIONSHIP_NAMESPACE = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

type CellValues = Record<string, string | number>;

/** All of `cells` must be in one row. */
function buildWorksheetXml(cells: CellValues): string {
  const rowNumber = Object.keys(cells)[0].replace(/\D/g, '');
  const cellsXml = Object.entries(cells).map(([address, value]) =>
    typeof value === 'number'
      ? `<c r="${address}"><v>${value}</v></c>`
      : `<c r="${address}" t="inlineStr"><is><t>${value}</t></is></c>`,
  );
  return `<worksheet><sheetData><row r="${rowNumber}">${cellsXml.join('')}</row></sheetData></worksheet>`;
}

/** Returns an .xlsx file with one row in each worksheet. */
export function buildWorkbook(cellsByWorksheet: Record<string, CellValues>): Buffer {
  const names = Object.keys(cellsByWorksheet);
  const sheets = names.map((name, index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="rId${index}"/>`);
  const relationships = names.map(
    (_, index) =>
      `<Relationship Id="rId${index}" Type="${RELATIONSHIP_NAMESPACE}/worksheet" Target="worksheets/sheet${index}.xml"/>`,
  );
  const files = [
    ['xl/workbook.xml', `<workbook xmlns:r="${RELATIONSHIP_NAMESPACE}"><sheets>${sheets.join('')}</sheets></workbook>`],
    ['xl/_rels/workbook.xml.rels', `<Relationships>${relationships.join('')}</Relationships>`],
    ...names.map((name, index) => [`xl/worksheets/sheet${index}.xml`, buildWorksheetXml(cellsByWorksheet[name])]),
  ];
  return Buffer.from(
    zipSync(Object.fromEntries(files.map(([filePath, xml]) => [filePath, new Uint8Array(strToU8(xml))]))),
  );
}

/** A run of text, or drawing operators. */
type PdfItem = { text: string; x: number; y: number } | string;

function formatPdfItem(item: PdfItem): string {
  if (typeof item === 'string') return item;
  return `BT /F1 10 Tf ${item.x} ${item.y} Td <${Buffer.from(item.text, 'utf16le').swap16().toString('hex')}> Tj ET`;
}

/** Returns a PDF in a 10 pt Japanese font that is not embedded, so that reading it needs Adobe's character maps. */
export async function buildPdf(pages: PdfItem[][]): Promise<Buffer> {
  const document = await PDFDocument.create();
  const { context } = document;
  const font = context.obj({
    Type: 'Font',
    Subtype: 'Type0',
    BaseFont: 'HeiseiMin-W3',
    Encoding: 'UniJIS-UCS2-H',
    DescendantFonts: [
      {
        Type: 'Font',
        Subtype: 'CIDFontType0',
        BaseFont: 'HeiseiMin-W3',
        CIDSystemInfo: { Registry: PDFString.of('Adobe'), Ordering: PDFString.of('Japan1'), Supplement: 2 },
        FontDescriptor: { Type: 'FontDescriptor', FontName: 'HeiseiMin-W3', Flags: 6 },
      },
    ],
  });

  for (const items of pages) {
    const operators = items.map(formatPdfItem);
    const { node } = document.addPage();
    node.setFontDictionary(PDFName.of('F1'), context.register(font));
    node.addContentStream(context.register(context.flateStream(operators.join('\n'))));
  }
  return Buffer.from(await document.save());
}
