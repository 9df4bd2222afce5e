import { ghostFor, UNALIGNED } from '@damson/domain/photos';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../../components/Button';
import { ScrollBody } from '../../../../components/screen/bodies';
import Screen from '../../../../components/screen/Screen';
import { showProblem } from '../../../../src/banners';
import useLeaveGuard from '../../../../src/hooks/useLeaveGuard';
import { useCheckIns, usePhotoActions } from '../../../../src/queries/photos';
import AlignedPhoto from '../AlignedPhoto';
import LineUp from './LineUp';

/** Lines up a photo that is already saved. */
const LineUpScreen = ({ route }) => {
    const { t } = useTranslation();
    const { photo } = route.params;
    const { change } = usePhotoActions();
    const ghost = ghostFor(useCheckIns(photo.clientId).items, photo.view, photo.date);
    const [moved, setMoved] = useState(null);
    const leave = useLeaveGuard(moved !== null);

    const alignment = moved ?? photo.alignment ?? UNALIGNED;
    const save = () => change(photo, { alignment }).then(leave, showProblem);

    return (
        <Screen title={t('photos.lineUp.title')} footer={<Button label={t('common.save')} onPress={save} />}>
            <ScrollBody>
                <LineUp view={photo.view} ghost={ghost} alignment={alignment} onChange={setMoved}>
                    <AlignedPhoto bare photo={photo} size="full" alignment={null} />
                </LineUp>
            </ScrollBody>
        </Screen>
    );
};

export default LineUpScreen;
