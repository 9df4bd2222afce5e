import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AlertText from '../../../components/AlertText';
import Button from '../../../components/Button';
import { Column, Inline } from '../../../components/layout';
import Text from '../../../components/Text';
import { showProblem } from '../../../src/banners';
import { useConfirm } from '../../../src/hooks/useConfirm';
import { explain } from '../../../src/i18n/explain';
import { localStateOf, useFailedMessage } from '../../../src/queries/messages';
import { themedStyles } from '../../../src/theme';
import Bubble from './Bubble';

const Failure = ({ message }) => {
    const { t } = useTranslation();
    const confirm = useConfirm();
    const { retry, discard } = useFailedMessage(message);

    const askToDiscard = async () => {
        if (await confirm({ ...t('chat.discard', { returnObjects: true }), destructive: true })) {
            await discard().catch(showProblem);
        }
    };

    return (
        <Column align="flex-end" gap="xs">
            <AlertText variant="detail" tone="danger" align="right">
                {explain(message.pending.refusal)}
            </AlertText>
            <Inline wrap>
                <Button variant="plain" label={t('common.delete')} onPress={askToDiscard} />
                <Button
                    variant="tinted"
                    icon="refresh"
                    label={t('common.retry')}
                    onPress={() => retry().catch(showProblem)}
                />
            </Inline>
        </Column>
    );
};

const MessageRow = ({ message, isMine, otherName, startsTurn, dayName }) => {
    const styles = useStyles();
    return (
        <View style={[styles.row, startsTurn && styles.turn]}>
            {dayName ? (
                <Text role="heading" variant="label" tone="soft" align="center" style={styles.day}>
                    {dayName}
                </Text>
            ) : null}
            <Bubble message={message} isMine={isMine} otherName={otherName} />
            {localStateOf(message) === 'failed' ? <Failure message={message} /> : null}
        </View>
    );
};

const useStyles = themedStyles(({ space }) => ({
    row: { paddingTop: space.xs, gap: space.xs },
    turn: { paddingTop: space.md },
    day: { paddingVertical: space.sm },
}));

export default memo(MessageRow);
