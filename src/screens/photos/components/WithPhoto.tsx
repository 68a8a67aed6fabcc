import type { ReactNode } from 'react';
import type { Case } from '../../../../domain/schemas/case';
import type { Photo } from '../../../../domain/schemas/photo';
import { PlainPage } from '../../../components/PlainPage';
import { BlankState } from '../../../components/ui';
import { WithCase } from '../../../components/WithCase';
import { useText } from '../../../text';

export interface PhotoInCase {
  record: Case;
  photo: Photo;
  index: number;
}

interface Props {
  caseId: string;
  photoId: string;
  outlivesCase?: boolean;
  children: (found: PhotoInCase) => ReactNode;
}

export function WithPhoto({ caseId, photoId, outlivesCase, children }: Props) {
  const { t } = useText();
  return (
    <WithCase id={caseId} outlivesCase={outlivesCase}>
      {({ record }) => {
        const index = record.photos.findIndex(each => each.id === photoId);
        const photo = record.photos[index];
        if (photo) return children({ record, photo, index });
        return (
          <PlainPage title={record.caseNo}>
            <BlankState icon="images" title={t('photos.gone')} body={t('errors.photo_gone')} />
          </PlainPage>
        );
      }}
    </WithCase>
  );
}
