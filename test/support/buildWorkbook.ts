import { strToU8, zipSync } from 'fflate';

interface WorkbookContent {
  /** `rowsXml` is the content of the sheet's `sheetData` element. */
  sheets: { name: string; rowsXml: string; state?: string }[];
  /** The content of each `si` element. */
  sharedStrings?: string[];
}

/** Builds a minimal .xlsx file, in which cell style 1 has the number format 00000. */
export function buildWorkbook({ sheets, sharedStrings = [] }: WorkbookContent): Uint8Array {
  const sheetElements = sheets.map(
    ({ name, state = 'visible' }, index) =>
      `<sheet name="${name}" state="${state}" r:id="rId${index}"/>`,
  );
  const links = sheets.map(
    (_, index) => `<Relationship Id="rId${index}" Target="worksheets/sheet${index}.xml"/>`,
  );
  const parts = [
    ...sheets.map(({ rowsXml }, index) => [
      `xl/worksheets/sheet${index}.xml`,
      `<worksheet><sheetData>${rowsXml}</sheetData></worksheet>`,
    ]),
    ['xl/workbook.xml', `<workbook><sheets>${sheetElements.join('')}</sheets></workbook>`],
    ['xl/_rels/workbook.xml.rels', `<Relationships>${links.join('')}</Relationships>`],
    ['xl/sharedStrings.xml', `<sst>${sharedStrings.map(xml => `<si>${xml}</si>`).join('')}</sst>`],
    [
      'xl/styles.xml',
      `<styleSheet><numFmts><numFmt numFmtId="164" formatCode="00000"/></numFmts>
       <cellXfs><xf numFmtId="0"/><xf numFmtId="164"/></cellXfs></styleSheet>`,
    ],
  ];
  const files = Object.fromEntries(parts.map(([path, xml]) => [path, strToU8(xml)]));
  return zipSync(files, { level: 1 });
}
