import { photosOf } from '@damson/domain/photos';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import EmptyState from '../../../components/EmptyState';
import IconButton from '../../../components/IconButton';
import ImagePager from '../../../components/media/ImagePager';
import Screen from '../../../components/screen/Screen';
import { showProblem } from '../../../src/banners';
import { useMe } from '../../../src/context/MeContext';
import { useCheckIns, usePhotoActions } from '../../../src/queries/photos';
import ReplyButton from '../chat/ReplyButton';
import OnlyMeSwitch from './OnlyMeSwitch';
import useConfirmDeletion from './useConfirmDeletion';
import { namePhoto, replySubject } from './wording';

const PhotoViewerScreen = ({ navigation, route }) => {
    const { t } = useTranslation();
    const { clientId } = route.params;
    const isMine = useMe().id === clientId;
    const actions = usePhotoActions();
    const confirmDeletion = useConfirmDeletion();
    const checkIns = useCheckIns(clientId).items;
    const [photoId, setPhotoId] = useState(route.params.photoId);

    const photos = useMemo(
        () => checkIns.flatMap(photosOf).map(photo => ({ ...photo, title: namePhoto(photo) })),
        [checkIns],
    );
    const index = photos.findIndex(({ id }) => id === photoId);
    const photo = photos[index];

    if (!photo) {
        return (
            <Screen title={t('photos.title')}>
                <EmptyState
                    icon="image-outline"
                    title={t('photos.viewer.goneTitle')}
                    message={t('photos.viewer.goneMessage')}
                />
            </Screen>
        );
    }

    const remove = async () => {
        if (await confirmDeletion()) {
            navigation.goBack();
            await actions.remove(photo).catch(showProblem);
        }
    };

    const isBeingHidden = photo.pending?.action === 'patch' && photo.pending.fields.onlyMe;
    const herControls = {
        action: (
            <>
                <IconButton
                    icon="move-outline"
                    label={t('photos.lineUp.title')}
                    onPress={() => navigation.navigate('LineUpPhoto', { photo })}
                />
                <IconButton
                    icon="trash-outline"
                    tone="danger"
                    label={t('photos.viewer.delete')}
                    onPress={remove}
                />
            </>
        ),
        footer: (
            <OnlyMeSwitch
                value={photo.onlyMe}
                isUnsent={isBeingHidden}
                onChange={onlyMe => actions.change(photo, { onlyMe }).catch(showProblem)}
            />
        ),
    };
    const coachControls = { action: <ReplyButton clientId={clientId} subject={replySubject(photo.date)} /> };

    return (
        <Screen clientId={clientId} title={photo.title} {...(isMine ? herControls : coachControls)}>
            <ImagePager images={photos} index={index} onIndexChange={next => setPhotoId(photos[next].id)} />
        </Screen>
    );
};

export default PhotoViewerScreen;
