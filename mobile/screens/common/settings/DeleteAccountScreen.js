import { useTranslation } from 'react-i18next';

import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import { Inline } from '../../../components/layout';
import RowGroup from '../../../components/RowGroup';
import { ScrollBody } from '../../../components/screen/bodies';
import Screen from '../../../components/screen/Screen';
import Section from '../../../components/Section';
import TaskButton from '../../../components/TaskButton';
import Text from '../../../components/Text';
import { showDone } from '../../../src/banners';
import { useMe } from '../../../src/context/MeContext';
import useTask from '../../../src/hooks/useTask';
import { useAccountActions } from '../../../src/queries/profile';
import ExportRow from './ExportRow';

const EFFECT_ICONS = { records: 'trash-outline', others: 'people-outline', phone: 'phone-portrait-outline' };

const DeleteAccountScreen = () => {
    const { t } = useTranslation();
    const { role, email } = useMe();
    const { deleteAccount } = useAccountActions();
    const deletion = useTask(() => deleteAccount().then(() => showDone(t('settings.deletion.done'))));
    const question = {
        ...t('settings.deletion.question', { returnObjects: true, email }),
        destructive: true,
    };

    return (
        <Screen
            title={t('settings.deletion.title')}
            footer={
                <TaskButton
                    task={deletion}
                    question={question}
                    variant="danger"
                    label={t('settings.deletion.action')}
                />
            }
        >
            <ScrollBody>
                <Section title={t('settings.deletion.heading')}>
                    <Card>
                        {Object.entries(EFFECT_ICONS).map(([effect, icon]) => (
                            <Inline key={effect} align="flex-start" gap="md">
                                <Icon name={icon} tone="danger" />
                                <Text>{t(`settings.deletion.${effect}`, { context: role })}</Text>
                            </Inline>
                        ))}
                    </Card>
                </Section>
                <Section title={t('settings.deletion.keepCopy')}>
                    <RowGroup>
                        <ExportRow />
                    </RowGroup>
                </Section>
            </ScrollBody>
        </Screen>
    );
};

export default DeleteAccountScreen;
