import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { Refusal } from '../../../../domain/errors';
import { MAX_IMPORT_BYTES } from '../../../../domain/schemas/spreadsheet';
import { useDownload, useTransitFile } from '../../../api/files/hooks';
import { DownloadStatus } from '../../../components/DownloadStatus';
import { PlainPage } from '../../../components/PlainPage';
import { AppText, Button, GlassCard, InputField } from '../../../components/ui';
import type { NamedFile } from '../../../device/files';
import { useDevice } from '../../../hooks/contexts';
import { useAction } from '../../../hooks/useAction';
import { useText } from '../../../text';
import { spreadsheetFile } from '../../office/spreadsheetFile';

// The server tells a workbook from text by its bytes, so the user's file name is only shown.
const UPLOAD = { name: 'import', type: 'application/octet-stream' };

export interface Source {
  file: NamedFile;
  title: string;
}

interface Props {
  pasted: string;
  onPaste: (text: string) => void;
  onChoose: (source: Source) => void;
}

export function ImportSource({ pasted, onPaste, onChoose }: Props) {
  const { t } = useText();
  const { system, files } = useDevice();
  const toFile = useTransitFile();
  const download = useDownload();

  async function hand(title: string, content: Parameters<typeof toFile>[1]) {
    const file = await toFile(UPLOAD, content);
    if (((await files.sizeOf(file.path)) ?? 0) > MAX_IMPORT_BYTES)
      throw new Refusal('sheet_too_large');
    onChoose({ file, title });
  }

  const [readPasted] = useAction(() => hand(t('importer.pastedRows'), utf8fromStringLoose(pasted)));
  const [chooseFile] = useAction(async () => {
    const chosen = await system.chooseFile?.(['.xlsx', '.csv', '.tsv', '.txt']);
    if (chosen) await hand(chosen.name, chosen);
  });

  return (
    <PlainPage title={t('office.importCases')}>
      <GlassCard>
        <AppText>{t('importer.lead')}</AppText>
        {system.chooseFile ? (
          <Button icon="upload" label={t('importer.chooseFile')} onPress={chooseFile} />
        ) : null}
        <Button
          variant="link"
          icon="download"
          label={t('importer.template')}
          onPress={() =>
            download.mutate(spreadsheetFile('/cases/import/template', 'tidemark-template', 'xlsx'))
          }
        />
        <DownloadStatus download={download} />
      </GlassCard>
      <GlassCard>
        <InputField
          multiline
          label={t('importer.paste')}
          hint={t('importer.pasteHint')}
          autoCorrect={false}
          numberOfLines={6}
          value={pasted}
          onChangeText={onPaste}
        />
        {pasted.trim() ? (
          <Button variant="tinted" label={t('importer.preview')} onPress={readPasted} />
        ) : null}
      </GlassCard>
    </PlainPage>
  );
}
