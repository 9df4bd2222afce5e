import { useTranslation } from 'react-i18next';

import Button from '../../../../components/Button';
import { Column, Inline } from '../../../../components/layout';
import ProgressBar from '../../../../components/ProgressBar';
import Text from '../../../../components/Text';

const UploadProgress = ({ fraction, onCancel }) => {
    const { t } = useTranslation();

    return (
        <Inline gap="md">
            <Column grow gap="sm">
                <Text variant="label">
                    {t(fraction < 1 ? 'library.video.uploading' : 'library.video.preparing', {
                        percent: Math.floor(fraction * 100),
                    })}
                </Text>
                <ProgressBar fraction={fraction} label={t('library.video.upload')} />
            </Column>
            <Button
                variant="plain"
                label={t('common.cancel')}
                spokenLabel={t('library.video.cancel')}
                onPress={onCancel}
            />
        </Inline>
    );
};

export default UploadProgress;
