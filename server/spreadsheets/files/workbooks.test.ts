import { buffer } from 'node:stream/consumers';
import { describe, expect, test } from 'vitest';
import { zipOf } from '../../../test/support/spreadsheets';
import { gridsOfWorkbook } from './readWorkbook';
import { writeCsv } from './writeCsv';
import { writeWorkbook } from './writeWorkbook';

const FILES = {
  'xl/_rels/workbook.xml.rels': `<Relationships>
    <Relationship Id="a" Type="x/worksheet" Target="/xl/worksheets/jobs.xml"/>
    <Relationship Id="b" Type="x/sharedStrings" Target="sharedStrings.xml"/>
    <Relationship Id="c" Type="x/styles" Target="styles.xml"/></Relationships>`,
  'xl/sharedStrings.xml': `<sst><si><t/></si>
    <si><r><t xml:space="preserve">深水埗 </t></r><r><t>A&amp;B</t></r><rPh><t>guide</t></rPh></si></sst>`,
  'xl/styles.xml': `<styleSheet><numFmts>
    <numFmt numFmtId="164" formatCode="yyyy&quot;年&quot;m&quot;月&quot;d&quot;日&quot;;@"/>
    <numFmt numFmtId="165" formatCode="&quot;HD-&quot;0000"/>
    <numFmt numFmtId="166" formatCode="0_);[Red]\\(0\\)"/></numFmts>
    <cellStyleXfs><xf numFmtId="14"/></cellStyleXfs>
    <cellXfs>${[0, 31, 164, 165, 166].map(id => `<xf numFmtId="${id}"/>`).join('')}</cellXfs></styleSheet>`,
};

const workbookWith = (rows, { after = '', settings = '' } = {}) =>
  zipOf(
    {
      ...FILES,
      'xl/workbook.xml': `<workbook><workbookPr ${settings}/><sheets>
        <sheet name="Old" state="hidden" r:id="z"/><sheet name="Jobs" r:id="a"/></sheets></workbook>`,
      'xl/worksheets/jobs.xml': `<worksheet><sheetData>${rows}</sheetData>${after}</worksheet>`,
    },
    { compress: false },
  );

async function rowsOf(file, limit = 100) {
  const [grid] = await gridsOfWorkbook(await file);
  return grid.read(limit);
}

describe('reading', () => {
  test.each([
    ['<c t="s"><v>1</v></c>', '深水埗 A&B'],
    ['<x:c t="inlineStr"><x:is><x:t>&#x282E2;_x000A_b</x:t></x:is></x:c>', '𨋢\nb'],
    ['<c t="str"><f>A2&amp;B2</f><v>joined</v></c>', 'joined'],
    ['<c t="e"><f>NA()</f><v>#N/A</v></c>', '#N/A'],
    ['<c><v>8.5291234567E10</v></c>', '85291234567'],
    ['<c><v>1.1000000000000001</v></c>', '1.1'],
    ['<c s="1"><v>46447</v></c>', '2027-03-01'],
    ['<c s="2"><v>46447.604166666664</v></c>', '2027-03-01 14:30'],
    ['<c s="3"><v>17</v></c>', 'HD-0017'],
    ['<c s="4"><v>17</v></c>', '17'],
  ])('%s is %j', async (cell, text) => {
    expect(await rowsOf(workbookWith(`<row>${cell}</row>`))).toEqual([{ line: 1, cells: [text] }]);
  });

  test.each(['1', 'true'])('date1904="%s" counts days as old Macs did', async flag => {
    const file = workbookWith('<row><c s="1"><v>44985</v></c></row>', {
      settings: `date1904="${flag}"`,
    });
    expect(await rowsOf(file)).toMatchObject([{ cells: ['2027-03-01'] }]);
  });

  test('a merged cell speaks for each of its rows, and a stray far cell costs nothing', async () => {
    const rows = [['A2', 'B2'], ['B3'], ['B4'], ['XFD1048576']].map(addresses => {
      const cells = addresses.map(address => `<c r="${address}"><v>7</v></c>`);
      return `<row r="${addresses[0].replace(/\D/g, '')}">${cells.join('')}</row>`;
    });
    const after = '<mergeCells><mergeCell ref="A2:A3"/></mergeCells>';
    expect(await rowsOf(workbookWith(rows.join(''), { after }))).toEqual([
      { line: 2, cells: ['7', '7'] },
      { line: 3, cells: ['7', '7'] },
      { line: 4, cells: ['', '7'] },
    ]);
  });

  test('a long sheet keeps its Chinese across chunks, and is read no further than asked', async () => {
    const text = '𨋢邨'.repeat(100);
    const file = workbookWith(`<row><c t="str"><v>${text}</v></c></row>`.repeat(1000));
    expect((await rowsOf(file, 2000)).map(row => row.cells[0])).toEqual(Array(1000).fill(text));
    expect((await rowsOf(file, 10)).length).toBeLessThan(200);
  });

  test('a changed byte is refused', async () => {
    const file = await workbookWith('<row><c><v>91234567</v></c></row>');
    file.write('8', file.indexOf('91234567'));
    await expect(rowsOf(file)).rejects.toMatchObject({ code: 'bad_workbook' });
  });

  test.each([
    [100 * 1024 * 1024 + 1, 'sheet_too_large'],
    [10, 'bad_workbook'],
  ])('an archive that says it unpacks to %i bytes is refused as %s', async (size, code) => {
    const file = await buffer(writeWorkbook([{ name: 'Jobs', columns: [], pages: [] }]));
    const SIZE_IN_DIRECTORY_ENTRY = 24;
    file.writeUInt32LE(size, file.lastIndexOf('PK\x01\x02') + SIZE_IN_DIRECTORY_ENTRY);
    await expect(rowsOf(file)).rejects.toMatchObject({ code });
  });
});

describe.each([
  ['a workbook', sheet => writeWorkbook([sheet])],
  ['a CSV', writeCsv],
])('writing %s', (_name, write) => {
  const fileOf = pages =>
    write({ name: 'Jobs', columns: [{ heading: 'Id', kind: 'text', width: 9 }], pages: pages() });

  test('stops asking for pages when the client hangs up', async () => {
    let pageCount = 0;
    await new Promise(released => {
      const file = fileOf(async function* () {
        try {
          while (++pageCount < 1000) {
            if (pageCount === 3) file.destroy();
            yield [[crypto.randomUUID()]];
          }
        } finally {
          released();
        }
      }).resume();
    });
    expect(pageCount).toBeLessThan(1000);
  });

  test('fails, rather than ends short, when a page cannot be read', async () => {
    const file = fileOf(async function* () {
      yield [['first']];
      throw new Error('database gone');
    });
    await expect(buffer(file)).rejects.toThrow('database gone');
  });
});
