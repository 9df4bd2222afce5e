import { MAX_MEGABYTES, MEGABYTE } from '@damson/domain/media';
import { useTranslation } from 'react-i18next';

import { useServices } from '../context/ServicesContext';
import { useConfirm } from './useConfirm';
import { useWayBack } from './useWayBack';

/**
 * `pick('camera' | 'library', params?)` gives a picked image or null, and never rejects. Whatever goes wrong
 * is said in a dialog, which shows above a sheet too, and offers the library. `params` are for `useWayBack`.
 */
const usePickImage = () => {
    const { mediaPicker } = useServices();
    const confirm = useConfirm();
    const whileAway = useWayBack();
    const { t } = useTranslation();

    const offerLibrary = async reason => {
        const keys = [`media.cannotPick.${reason}`, 'media.cannotPick.other'];
        const question = t(keys, { returnObjects: true, max: MAX_MEGABYTES.image });
        return (await confirm({ ...question, confirmLabel: t('media.fromLibrary') }))
            ? pick('library')
            : null;
    };

    const pick = async source => {
        try {
            const picked = await mediaPicker.pickImage(source);
            if (picked?.size > MAX_MEGABYTES.image * MEGABYTE) {
                mediaPicker.release(picked);
                return offerLibrary('too_large');
            }
            return picked;
        } catch (error) {
            return offerLibrary(error.code);
        }
    };

    return (source, params) => whileAway(() => pick(source), params);
};

export default usePickImage;
