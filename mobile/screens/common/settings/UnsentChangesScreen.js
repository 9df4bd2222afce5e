import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import Card from '../../../components/Card';
import EmptyState from '../../../components/EmptyState';
import IconTile from '../../../components/IconTile';
import { Column, Inline } from '../../../components/layout';
import Notice from '../../../components/Notice';
import Row from '../../../components/Row';
import { RowSlice } from '../../../components/RowGroup';
import { ListBody } from '../../../components/screen/bodies';
import Screen from '../../../components/screen/Screen';
import Section from '../../../components/Section';
import Text from '../../../components/Text';
import { showProblem } from '../../../src/banners';
import { useConfirm } from '../../../src/hooks/useConfirm';
import useIsOnline from '../../../src/hooks/useIsOnline';
import { explain } from '../../../src/i18n/explain';
import { keyOf } from '../../../src/offline/writes';
import { useUnsentActions } from '../../../src/queries/unsent';
import { useUnsentWrites } from '../../../src/queries/writes';
import useDescribeWrite from './useDescribeWrite';

const RefusedWrite = ({ write }) => {
    const navigation = useNavigation();
    const { t } = useTranslation();
    const confirm = useConfirm();
    const { retry, discard } = useUnsentActions();
    const { icon, title, detail, place } = useDescribeWrite(write);

    const labelled = action => {
        const label = t(`settings.unsent.${action}`);
        return { label, spokenLabel: `${label}: ${title}` };
    };

    const askToDiscard = async () => {
        if (
            await confirm({
                ...t('settings.unsent.discardQuestion', { returnObjects: true }),
                destructive: true,
            })
        ) {
            await discard(write).catch(showProblem);
        }
    };

    return (
        <Card>
            <Inline gap="md">
                <IconTile icon={icon} />
                <Column grow gap="xs">
                    <Text variant="row">{title}</Text>
                    {detail ? (
                        <Text variant="detail" tone="soft" numberOfLines={4}>
                            {detail}
                        </Text>
                    ) : null}
                </Column>
            </Inline>
            <Notice tone="warning" message={explain(write.refusal)} />
            <Inline wrap>
                {place ? (
                    <Button
                        grow
                        variant="tinted"
                        {...labelled('fix')}
                        onPress={() => navigation.navigate(...place)}
                    />
                ) : null}
                <Button
                    grow
                    variant="tinted"
                    {...labelled('retry')}
                    onPress={() => retry(write).catch(showProblem)}
                />
            </Inline>
            <Button variant="plain" {...labelled('discard')} onPress={askToDiscard} />
        </Card>
    );
};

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
