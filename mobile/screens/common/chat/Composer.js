import { note } from '@damson/domain/schemas/fields';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';

import Icon from '../../../components/Icon';
import IconButton from '../../../components/IconButton';
import { Inline } from '../../../components/layout';
import MenuSheet from '../../../components/MenuSheet';
import Notice from '../../../components/Notice';
import Touchable from '../../../components/Touchable';
import { showProblem } from '../../../src/banners';
import { useRealtime } from '../../../src/context/AccountContext';
import { useServices } from '../../../src/context/ServicesContext';
import useLeaveGuard from '../../../src/hooks/useLeaveGuard';
import usePickImage from '../../../src/hooks/usePickImage';
import { useMessageDraft } from '../../../src/queries/messageDrafts';
import { useSendMessage } from '../../../src/queries/messages';
import { themedStyles } from '../../../src/theme';
import MessageInput from './MessageInput';

const Composer = ({ thread, autoFocus }) => {
    const styles = useStyles();
    const { t } = useTranslation();
    const { typing } = useRealtime();
    const { mediaPicker } = useServices();
    const draft = useMessageDraft(thread.id);
    const sendMessage = useSendMessage(thread);
    const pickImage = usePickImage();
    const [image, setImage] = useState(null);
    const [isChoosingSource, setIsChoosingSource] = useState(false);
    // Her words are kept as a draft, but a photo is not.
    useLeaveGuard(image !== null);

    const { data: body, error } = note.safeParse(draft.text);

    const write = text => {
        draft.setText(text);
        typing.announce(thread.id, text !== '');
    };

    // Cleared first, so that a second tap finds nothing to send.
    const send = () => {
        write('');
        setImage(null);
        sendMessage({ body, image }).catch(problem => {
            draft.restore(body);
            setImage(image);
            showProblem(problem);
        });
    };

    const replaceImage = next => {
        if (image) {
            mediaPicker.release(image);
        }
        setImage(next);
    };

    const dropImage = useEffectEvent(() => replaceImage(null));
    useEffect(() => () => dropImage(), []);

    const pickFrom = source => () => pickImage(source).then(picked => picked && replaceImage(picked));

    return (
        <>
            <Notice message={error?.issues[0].message} />
            {image ? (
                <Inline align="flex-start">
                    <Image alt={t('chat.photoToSend')} source={{ uri: image.uri }} style={styles.preview} />
                    <IconButton
                        icon="close"
                        label={t('chat.removePhoto')}
                        onPress={() => replaceImage(null)}
                    />
                </Inline>
            ) : null}
            <Inline align="flex-end" gap="xs" style={styles.line}>
                <IconButton
                    icon="camera-outline"
                    tone="primary"
                    label={t('chat.addPhoto')}
                    onPress={() => setIsChoosingSource(true)}
                />
                <MessageInput autoFocus={autoFocus} value={draft.text} onChangeText={write} />
                <Touchable
                    label={t('chat.send')}
                    disabled={Boolean(error) || !(body || image)}
                    onPress={send}
                    style={styles.send}
                >
                    <Icon name="arrow-up" size={24} tone="onPrimary" />
                </Touchable>
            </Inline>
            {isChoosingSource ? (
                <MenuSheet
                    title={t('chat.addPhoto')}
                    actions={[
                        { icon: 'camera-outline', label: t('chat.takePhoto'), onPress: pickFrom('camera') },
                        {
                            icon: 'images-outline',
                            label: t('chat.choosePhoto'),
                            onPress: pickFrom('library'),
                        },
                    ]}
                    onClose={() => setIsChoosingSource(false)}
                />
            ) : null}
        </>
    );
};

const useStyles = themedStyles(({ colors, radius, size, space }) => ({
    line: { marginLeft: -space.md, marginRight: -space.xs, marginVertical: -space.xs },
    preview: { width: 88, height: 88, marginBottom: space.xs, borderRadius: radius.control },
    send: {
        width: size.target,
        height: size.target,
        marginLeft: space.xs,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.round,
        backgroundColor: colors.primary,
    },
}));

export default Composer;
