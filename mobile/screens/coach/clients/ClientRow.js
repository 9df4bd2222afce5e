import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';

import Avatar from '../../../components/Avatar';
import Row from '../../../components/Row';
import useIsNarrow from '../../../src/hooks/useIsNarrow';
import useToday from '../../../src/hooks/useToday';
import { themedStyles } from '../../../src/theme';
import UnreadPill from '../UnreadPill';
import ReasonPill from './ReasonPill';
import { describeActivity, nameOf } from './wording';

const ClientRow = ({ client, unread }) => {
    const styles = useStyles();
    const navigation = useNavigation();
    const isNarrow = useIsNarrow();
    const today = useToday(client.id);
    const [reason] = client.reasons;

    return (
        <Row
            title={nameOf(client)}
            detail={describeActivity(client, today)}
            leading={isNarrow ? null : <Avatar name={nameOf(client)} />}
            trailing={
                <View style={styles.pills}>
                    {reason ? <ReasonPill client={client} reason={reason} /> : null}
                    <UnreadPill count={unread} />
                </View>
            }
            chevron={!reason}
            onPress={() => navigation.navigate('ClientDetail', { clientId: client.id })}
        />
    );
};

const useStyles = themedStyles(({ isCramped, space }) => ({
    pills: {
        gap: space.xs,
        ...(isCramped
            ? { flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%' }
            : { alignItems: 'flex-end' }),
    },
}));

export default memo(ClientRow);
