import { strToU8, zipSync } from 'fflate';

import type { ApiClient, ApiResponse } from './api-client';
import { createFileForm } from './media';

const SCHEMA_URL = 'http://schemas.openxmlformats.org';
const RELATIONSHIP_URL = `${SCHEMA_URL}/officeDocument/2006/relationships`;
const NAMESPACES = `xmlns="${SCHEMA_URL}/spreadsheetml/2006/main" xmlns:r="${RELATIONSHIP_URL}"`;

type Cell = string | number;

function formatRow(cells: Cell[], rowIndex: number): string {
  const elements = cells.map((cell, index) => {
    const reference = `${String.fromCharCode(65 + index)}${rowIndex + 1}`;
    if (typeof cell === 'number') return `<c r="${reference}"><v>${cell}</v></c>`;
    const text = cell.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
    return `<c r="${reference}" t="inlineStr"><is><t>${text}</t></is></c>`;
  });
  return `<row r="${rowIndex + 1}">${elements.join('')}</row>`;
}

/** A minimal XLSX file from the rows of each sheet, by sheet name; at most 26 columns. */
export function createWorkbook(sheets: Record<string, Cell[][]>): Uint8Array {
  const names = Object.keys(sheets);
  const sheetList = names.map(
    (name, index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="rId${index}"/>`,
  );
  const relationships = names.map(
    (_name, index) =>
      `<Relationship Id="rId${index}" Type="${RELATIONSHIP_URL}/worksheet" Target="worksheets/sheet${index + 1}.xml"/>`,
  );
  const files: Record<string, Uint8Array> = {
    'xl/workbook.xml': strToU8(
      `<workbook ${NAMESPACES}><sheets>${sheetList.join('')}</sheets></workbook>`,
    ),
    'xl/_rels/workbook.xml.rels': strToU8(
      `<Relationships xmlns="${SCHEMA_URL}/package/2006/relationships">${relationships.join('')}</Relationships>`,
    ),
  };
  for (const [index, rows] of Object.values(sheets).entries()) {
    files[`xl/worksheets/sheet${index + 1}.xml`] = strToU8(
      `<worksheet ${NAMESPACES}><sheetData>${rows.map(formatRow).join('')}</sheetData></worksheet>`,
    );
  }
  return zipSync(files);
}

export function importRecords(
  admin: ApiClient,
  contents: Uint8Array | string,
  query: Record<string, string> = {},
): Promise<ApiResponse> {
  return admin.request(
    'POST',
    `/admin/student-records/import?${new URLSearchParams(query)}`,
    createFileForm(contents),
  );
}
