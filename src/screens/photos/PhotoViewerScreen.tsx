import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isOffered } from '../../../domain/access';
import type { Photo } from '../../../domain/schemas/photo';
import { formatMoment } from '../../../locales/dateText';
import { useBestPhotoUri } from '../../api/photos/hooks';
import { AppText, Column, IconButton, Page, Row, useConfirm } from '../../components/ui';
import { useWorkspace } from '../../hooks/contexts';
import { useAction } from '../../hooks/useAction';
import { useKeys } from '../../hooks/useKeys';
import type { ScreenProps } from '../../navigation/routes';
import { useText } from '../../text';
import { space } from '../../theme';
import { summariseItem } from '../items/itemText';
import { DarkBar } from './components/DarkBar';
import { PhotoStage } from './components/PhotoStage';
import { WithPhoto, type PhotoInCase } from './components/WithPhoto';

/** How far across the photo a drag must go to turn to the next one. */
const SWIPE = 0.15;

function Viewer({
  record,
  photo,
  index,
  navigation,
}: PhotoInCase & Pick<ScreenProps<'Photo'>, 'navigation'>) {
  const { t } = useText();
  const { work, actor } = useWorkspace();
  const { bottom } = useSafeAreaInsets();
  const confirm = useConfirm();
  const uri = useBestPhotoUri(photo);
  const [previous, next] = [record.photos[index - 1], record.photos[index + 1]];
  const item = record.items.find(each => each.id === photo.itemId);
  const number = index + 1;
  const show = (other?: Photo) => other && navigation.setParams({ photoId: other.id });
  useKeys({
    ArrowLeft: () => show(previous),
    ArrowRight: () => show(next),
    Escape: navigation.goBack,
  });

  const [remove] = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('photos.deleteTitle', { number }),
      body: t('photos.deleteBody'),
      confirmLabel: t('common.delete'),
      cancelLabel: t('common.keep'),
      destructive: true,
    });
    if (!isConfirmed) return;
    await work.save(record, updatedAt => [
      { op: 'deletePhoto', payload: { id: photo.id, updatedAt } },
    ]);
    navigation.goBack();
  });

  return (
    <Page backdrop="dark">
      <DarkBar>
        <Row gap="md">
          <IconButton
            variant="dark"
            icon="arrowLeft"
            label={t('common.back')}
            onPress={navigation.goBack}
          />
          <AppText
            role="heading"
            variant="strong"
            color="white"
          >{`${number} / ${record.photos.length}`}</AppText>
        </Row>
        {isOffered(record, 'editPhoto', actor) ? (
          <Row>
            <IconButton variant="dark" icon="trash" label={t('photos.delete')} onPress={remove} />
            <IconButton
              variant="dark"
              icon="pencil"
              label={t('photos.annotate')}
              onPress={() =>
                navigation.replace('MarkPhoto', { caseId: record.id, photoId: photo.id })
              }
            />
          </Row>
        ) : null}
      </DarkBar>
      <PhotoStage
        key={photo.id}
        photo={photo}
        uri={uri}
        label={t('photos.numbered', { number })}
        marks={photo.annotations}
        onDragStart={(from, _shown, isZoomed) =>
          isZoomed
            ? undefined
            : {
                finish: to =>
                  Math.abs(to.x - from.x) > SWIPE && show(to.x < from.x ? next : previous),
              }
        }
      />
      <Row gap="md" style={{ padding: space.md, marginBottom: bottom }}>
        <IconButton
          variant="dark"
          icon="chevronLeft"
          label={t('photos.previous')}
          disabled={!previous}
          onPress={() => show(previous)}
        />
        <Column grow>
          {[
            uri === null && t('photos.needsConnection'),
            photo.caption,
            item && summariseItem(t, item),
          ].map((line, key) =>
            line ? (
              <AppText key={key} centered color="white" numberOfLines={4}>
                {line}
              </AppText>
            ) : null,
          )}
          <AppText centered variant="meta" color="edge">
            {`${t(`photos.sources.${photo.source}`)} · ${formatMoment(t, photo.takenAt)}`}
          </AppText>
        </Column>
        <IconButton
          variant="dark"
          icon="chevronRight"
          label={t('photos.next')}
          disabled={!next}
          onPress={() => show(next)}
        />
      </Row>
    </Page>
  );
}

export const PhotoViewerScreen = ({ route, navigation }: ScreenProps<'Photo'>) => (
  <WithPhoto {...route.params}>{found => <Viewer {...found} navigation={navigation} />}</WithPhoto>
);
