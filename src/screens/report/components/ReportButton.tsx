import { useState } from 'react';
import { LANGUAGE_CHOICES } from '../../../../locales';
import { useDownload } from '../../../api/files/hooks';
import { DownloadStatus } from '../../../components/DownloadStatus';
import { Sheet } from '../../../components/Sheet';
import { AppText, Button, ChoiceCards, Strip } from '../../../components/ui';
import type { WorkingCase } from '../../../sync/replay';
import { useText } from '../../../text';

function ReportOptions({ record, pending, onDone }: WorkingCase & { onDone: () => void }) {
  const { t, language } = useText();
  const [lang, setLang] = useState(language);
  const download = useDownload();
  const url = `/cases/${record.id}`;
  const report = {
    url: `${url}/report.pdf`,
    params: { lang },
    name: `${record.caseNo}-${lang}.pdf`,
    type: 'application/pdf',
  };
  const photos = {
    url: `${url}/photos.zip`,
    params: { lang },
    name: `${record.caseNo}-photos.zip`,
    type: 'application/zip',
  };
  const fetching = (file: typeof photos) => ({
    busy: download.isPending && download.variables.url === file.url,
    onPress: () => download.mutate(file, { onSuccess: onDone }),
  });

  return (
    <>
      <ChoiceCards
        label={t('profile.language')}
        value={lang}
        choices={LANGUAGE_CHOICES}
        onChange={setLang}
      />
      {record.status === 'closed' ? null : (
        <AppText variant="meta" color="secondary">
          {t('report.draftNote')}
        </AppText>
      )}
      {pending.length > 0 ? (
        <Strip
          tone="amber"
          icon="cloudUpload"
          text={t('report.uploadsWaiting', { count: pending.length })}
        />
      ) : null}
      <DownloadStatus download={download} />
      <Button icon="fileText" label={t('report.getPdf')} {...fetching(report)} />
      {record.photos.length > 0 ? (
        <Button
          variant="tinted"
          icon="images"
          label={t('report.getPhotos')}
          {...fetching(photos)}
        />
      ) : null}
    </>
  );
}

export function ReportButton(working: WorkingCase) {
  const { t } = useText();
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);
  return (
    <>
      <Button
        variant="link"
        icon="fileText"
        label={t('report.action')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? (
        <Sheet title={t('report.title')} onClose={close}>
          <ReportOptions {...working} onDone={close} />
        </Sheet>
      ) : null}
    </>
  );
}
