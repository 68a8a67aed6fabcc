import type { TFunction } from 'i18next';
import Papa from 'papaparse';
import { hongKongDateTime } from '../../../domain/dates';
import { NEEDS_GUARD } from '../../spreadsheets/files/formulaGuard';
import { describeItem, type NumberedPhoto } from '../photoIndex';
import type { Copy } from './fileNames';

export interface ListedFile {
  path: string;
  copy: Copy;
  sha256: string;
  photo: NumberedPhoto;
}

export function photoList(t: TFunction, files: ListedFile[]): Buffer {
  const columns: [string, (file: ListedFile) => string | number][] = [
    [t('pdf.list.number'), ({ photo }) => photo.number],
    [t('pdf.list.file'), ({ path }) => path],
    [t('pdf.list.copy'), ({ copy }) => t(`pdf.list.${copy}`)],
    [t('pdf.list.localTime'), ({ photo }) => hongKongDateTime(photo.takenAt)],
    [t('pdf.list.instant'), ({ photo }) => photo.takenAt],
    [t('pdf.list.source'), ({ photo }) => t(`pdf.list.${photo.source}`)],
    [t('pdf.list.item'), ({ photo }) => describeItem(t, photo.item)],
    [t('pdf.list.caption'), ({ photo }) => photo.caption],
    ['SHA-256', ({ sha256 }) => sha256],
  ];
  const rows = [
    columns.map(([heading]) => heading),
    ...files.map(file => columns.map(([, valueOf]) => valueOf(file))),
  ];
  const csv = Papa.unparse(rows, { escapeFormulae: NEEDS_GUARD });
  return Buffer.from(`${Papa.BYTE_ORDER_MARK}${csv}\r\n`);
}
