import { useTranslation } from 'react-i18next';

import EmptyState from '../../../components/EmptyState';
import Row from '../../../components/Row';
import { RowSlice } from '../../../components/RowGroup';
import { ListBody } from '../../../components/screen/bodies';
import Screen from '../../../components/screen/Screen';
import Section from '../../../components/Section';
import Text from '../../../components/Text';
import useIsOnline from '../../../src/hooks/useIsOnline';
import { keyOf } from '../../../src/offline/writes';
import { useUnsentActions } from '../../../src/queries/unsent';
import { useUnsentWrites } from '../../../src/queries/writes';
import RefusedWrite from './RefusedWrite';
import useDescribeWrite from './useDescribeWrite';

const WaitingWrite = ({ write }) => {
    const { icon, title, detail } = useDescribeWrite(write);
    return <Row icon={icon} title={title} detail={detail} />;
};

const WaitingHeading = () => {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    const sendNow = { label: t('settings.unsent.sendNow'), onPress: useUnsentActions().sendNow };

    return (
        <Section title={t('settings.unsent.waiting')} action={isOnline ? sendNow : undefined}>
            <Text tone="soft">
                {t(isOnline ? 'settings.unsent.onTheirWay' : 'settings.unsent.needSignal')}
            </Text>
        </Section>
    );
};

const UnsentChangesScreen = () => {
    const { t } = useTranslation();
    const writes = useUnsentWrites();
    const refused = writes.filter(write => write.refusal);
    const waiting = writes.filter(write => !write.refusal);

    const header = (
        <>
            {writes.length === 0 ? (
                <EmptyState
                    icon="cloud-done-outline"
                    {...t('settings.unsent.empty', { returnObjects: true })}
                />
            ) : null}
            {refused.length > 0 ? (
                <Section title={t('settings.unsent.refused')}>
                    {refused.map(write => (
                        <RefusedWrite key={keyOf(write)} write={write} />
                    ))}
                </Section>
            ) : null}
            {waiting.length > 0 ? <WaitingHeading /> : null}
        </>
    );

    return (
        <Screen title={t('settings.unsent.title')}>
            <ListBody
                joined
                data={waiting}
                keyExtractor={keyOf}
                ListHeaderComponent={header}
                renderItem={({ item, index }) => (
                    <RowSlice isFirst={index === 0} isLast={index === waiting.length - 1}>
                        <WaitingWrite write={item} />
                    </RowSlice>
                )}
            />
        </Screen>
    );
};

export default UnsentChangesScreen;
