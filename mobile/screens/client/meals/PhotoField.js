import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';

import Button from '../../../components/Button';
import FieldFrame from '../../../components/form/FieldFrame';
import { Inline } from '../../../components/layout';
import PrivateImage from '../../../components/media/PrivateImage';
import { useMe } from '../../../src/context/MeContext';
import { themedStyles } from '../../../src/theme';

const PhotoField = ({ photo: { path, picked, choose, remove } }) => {
    const styles = useStyles();
    const navigation = useNavigation();
    const { t } = useTranslation();
    const label = t('nutrition.photo.label');
    const hint = t(useMe().coachId ? 'nutrition.photo.shared' : 'nutrition.photo.private');
    const view = () => navigation.navigate('ImageViewer', { images: [{ path, title: label }], index: 0 });

    return (
        <FieldFrame label={label} hint={hint}>
            {picked ? (
                <Image
                    accessible
                    role="img"
                    aria-label={label}
                    source={{ uri: picked.uri }}
                    style={styles.photo}
                />
            ) : null}
            {path ? (
                <PrivateImage path={path} size="full" label={label} style={styles.photo} onPress={view} />
            ) : null}
            {picked || path ? (
                <Button variant="plain" icon="close" label={t('nutrition.photo.remove')} onPress={remove} />
            ) : (
                <Inline wrap align="stretch">
                    <Button
                        grow
                        variant="tinted"
                        icon="camera-outline"
                        label={t('media.takePhoto')}
                        onPress={() => choose('camera')}
                    />
                    <Button
                        grow
                        variant="tinted"
                        icon="images-outline"
                        label={t('nutrition.photo.library')}
                        spokenLabel={t('media.fromLibrary')}
                        onPress={() => choose('library')}
                    />
                </Inline>
            )}
        </FieldFrame>
    );
};

const useStyles = themedStyles(({ radius }) => ({
    photo: { width: '100%', aspectRatio: 4 / 3, borderRadius: radius.card },
}));

export default PhotoField;
