import { useState } from 'react';
import type { CaseFilter } from '../../../../domain/schemas/caseFilter';
import { SPREADSHEET_FORMATS } from '../../../../domain/schemas/spreadsheet';
import { useDownload } from '../../../api/files/hooks';
import { DownloadStatus } from '../../../components/DownloadStatus';
import { Sheet } from '../../../components/Sheet';
import { IconButton, MenuRow } from '../../../components/ui';
import { useToday } from '../../../hooks/useToday';
import { useGoTo } from '../../../navigation/routes';
import { useText } from '../../../text';
import { isFiltered } from '../../cases/sections';
import { spreadsheetFile } from '../spreadsheetFile';

function ExportRows({ filter, onDone }: { filter: CaseFilter; onDone: () => void }) {
  const { t } = useText();
  const name = `tidemark-cases-${useToday()}`;
  const download = useDownload();
  return (
    <>
      {SPREADSHEET_FORMATS.map(format => (
        <MenuRow
          key={format}
          icon="download"
          label={t(`office.export.${format}`)}
          detail={t(isFiltered(filter) ? 'office.exportFiltered' : 'office.exportAll')}
          onPress={() =>
            download.mutate(spreadsheetFile('/cases/export', name, format, filter), {
              onSuccess: onDone,
            })
          }
        />
      ))}
      <DownloadStatus download={download} />
    </>
  );
}

export function ListTools({ filter, onSelect }: { filter: CaseFilter; onSelect: () => void }) {
  const { t } = useText();
  const goTo = useGoTo();
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);

  function openImport() {
    close();
    goTo.screen('Import');
  }

  return (
    <>
      <IconButton icon="listChecks" label={t('office.selectCases')} onPress={onSelect} />
      <IconButton
        icon="fileSpreadsheet"
        label={t('office.spreadsheets')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? (
        <Sheet title={t('office.spreadsheets')} onClose={close}>
          <MenuRow
            icon="upload"
            label={t('office.importCases')}
            detail={t('office.importDetail')}
            onPress={openImport}
          />
          <ExportRows filter={filter} onDone={close} />
        </Sheet>
      ) : null}
    </>
  );
}
