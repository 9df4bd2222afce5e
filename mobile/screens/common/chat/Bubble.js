import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Icon from '../../../components/Icon';
import PrivateImage from '../../../components/media/PrivateImage';
import Text from '../../../components/Text';
import { formatDate } from '../../../src/i18n/dates';
import { joinDetails } from '../../../src/i18n/details';
import { localStateOf } from '../../../src/queries/messages';
import { themedStyles } from '../../../src/theme';

const STATE_ICONS = {
    queued: 'time-outline',
    sent: 'checkmark',
    read: 'checkmark-done',
    failed: 'alert-circle-outline',
};

const Photo = ({ path, title }) => {
    const styles = useStyles();
    const navigation = useNavigation();
    return (
        <PrivateImage
            path={path}
            label={title}
            style={styles.photo}
            onPress={() => navigation.navigate('ImageViewer', { images: [{ path, title }], index: 0 })}
        />
    );
};

const Bubble = ({ message, isMine, otherName }) => {
    const styles = useStyles();
    const { t } = useTranslation();
    const { body, imagePath, sentAt, readAt } = message;
    const state = readAt ? 'read' : localStateOf(message);
    const status = [sentAt && formatDate(sentAt, 'time'), isMine && t(`chat.state.${state}`)].filter(Boolean);
    const spoken = t('chat.spoken', {
        name: isMine ? t('chat.you') : otherName,
        body: body || t('chat.photo'),
    });

    return (
        <View
            style={[styles.bubble, isMine ? styles.mine : styles.theirs, Boolean(imagePath) && styles.wide]}
        >
            {imagePath ? (
                <Photo
                    path={imagePath}
                    title={isMine ? t('chat.yourPhoto') : t('chat.photoFrom', { name: otherName })}
                />
            ) : null}
            <View accessible role="group" aria-label={[spoken, ...status].join(', ')} style={styles.words}>
                {body ? (
                    <Text selectable tone={isMine ? 'onPrimary' : 'text'}>
                        {body}
                    </Text>
                ) : null}
                <View style={styles.status}>
                    <Text variant="caption" tone={isMine ? 'onPrimary' : 'soft'}>
                        {joinDetails(...status)}
                    </Text>
                    {isMine ? <Icon name={STATE_ICONS[state]} size={16} tone="onPrimary" /> : null}
                </View>
            </View>
        </View>
    );
};

const useStyles = themedStyles(({ colors, isCramped, radius, space }) => ({
    bubble: { maxWidth: isCramped ? '92%' : '75%', borderRadius: radius.pill, borderWidth: 1, padding: 2 },
    mine: {
        alignSelf: 'flex-end',
        backgroundColor: colors.primary,
        borderColor: colors.primary,
        borderBottomRightRadius: space.xs,
    },
    theirs: {
        alignSelf: 'flex-start',
        backgroundColor: colors.card,
        borderColor: colors.line,
        borderBottomLeftRadius: space.xs,
    },
    wide: { width: 250 },
    photo: { width: '100%', aspectRatio: 1, borderRadius: radius.pill - 3 },
    words: { paddingHorizontal: 11, paddingTop: 7, paddingBottom: 5, gap: 2 },
    status: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: space.xs },
}));

export default Bubble;
