import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import Avatar from '../../../components/Avatar';
import { Column } from '../../../components/layout';
import Pill from '../../../components/Pill';
import Row from '../../../components/Row';
import { useTheme } from '../../../src/theme';
import ReasonPill from './ReasonPill';
import { describeActivity, nameOf } from './wording';

const ClientRow = ({ client, unread = 0 }) => {
    const navigation = useNavigation();
    const { t } = useTranslation();
    const { isCramped } = useTheme();
    const [reason] = client.reasons;

    const pills = (
        <Column gap="xs" align={isCramped ? 'flex-start' : 'flex-end'}>
            {reason ? <ReasonPill client={client} reason={reason} /> : null}
            {unread > 0 ? (
                <Pill
                    icon="chatbubble"
                    label={String(unread)}
                    spokenLabel={t('coaching.list.unreadFrom', { count: unread })}
                />
            ) : null}
        </Column>
    );

    return (
        <Row
            title={nameOf(client)}
            detail={describeActivity(client)}
            leading={isCramped ? null : <Avatar name={nameOf(client)} />}
            trailing={pills}
            chevron={!reason}
            onPress={() => navigation.navigate('ClientDetail', { clientId: client.id })}
        />
    );
};

export default memo(ClientRow);
