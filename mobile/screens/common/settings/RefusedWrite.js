import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import Card from '../../../components/Card';
import IconTile from '../../../components/IconTile';
import { Column, Inline } from '../../../components/layout';
import Notice from '../../../components/Notice';
import Text from '../../../components/Text';
import { showProblem } from '../../../src/banners';
import { useConfirm } from '../../../src/hooks/useConfirm';
import { explain } from '../../../src/i18n/explain';
import { useUnsentActions } from '../../../src/queries/unsent';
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

export default RefusedWrite;
