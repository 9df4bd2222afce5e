import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import { Column, Inline } from '../../../components/layout';
import Notice from '../../../components/Notice';
import { showProblem } from '../../../src/banners';
import { explain } from '../../../src/i18n/explain';
import { usePhotoActions } from '../../../src/queries/photos';
import useConfirmDeletion from './useConfirmDeletion';
import { viewInSentence } from './wording';

const RefusedPhoto = ({ photo }) => {
    const navigation = useNavigation();
    const { t } = useTranslation();
    const { retryRefused, discardRefused } = usePhotoActions();
    const confirmDeletion = useConfirmDeletion();
    const { date, view, pending } = photo;
    const isFileGone = pending.refusal.code === 'file_missing';

    const remove = async () => {
        const losesAPicture = pending.file && !isFileGone;
        if (!losesAPicture || (await confirmDeletion())) {
            await discardRefused(photo).catch(showProblem);
        }
    };

    const mend = isFileGone
        ? {
              label: t('photos.refused.chooseAgain'),
              onPress: () => navigation.navigate('PhotoCheckIn', { date, view }),
          }
        : { label: t('common.retry'), onPress: () => retryRefused(photo).catch(showProblem) };

    return (
        <Column gap="sm">
            <Notice
                message={t(pending.file ? 'photos.refused.photo' : 'photos.refused.change', {
                    view: viewInSentence(view),
                    reason: explain(pending.refusal),
                })}
            />
            <Inline wrap>
                <Button grow variant="tinted" {...mend} />
                <Button grow variant="danger" label={t('common.remove')} onPress={remove} />
            </Inline>
        </Column>
    );
};

export default RefusedPhoto;
