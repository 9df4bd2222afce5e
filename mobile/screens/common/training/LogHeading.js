import { useTranslation } from 'react-i18next';

import Card from '../../../components/Card';
import { Column, Inline } from '../../../components/layout';
import Pill from '../../../components/Pill';
import Text from '../../../components/Text';
import useToday from '../../../src/hooks/useToday';
import { nameDay } from '../../../src/i18n/dates';
import { joinDetails } from '../../../src/i18n/details';
import { describeLength, nameLog } from './wording';

/** When it was, and how she said it went. */
const LogHeading = ({ log }) => {
    const { t } = useTranslation();
    const today = useToday(log.clientId);

    const pills = [
        log.pain && { tone: 'danger', icon: 'alert-circle', label: t('training.feltPain') },
        log.effort && { icon: 'speedometer-outline', label: t(`training.effort.${log.effort}`) },
        log.source === 'watch' && {
            tone: 'accent',
            icon: 'watch-outline',
            label: t('training.log.fromWatch'),
        },
        log.provider && { tone: 'accent', icon: 'download-outline', label: log.provider },
        log.pending && { tone: 'soft', icon: 'time-outline', label: t('training.log.notSent') },
    ].filter(Boolean);

    return (
        <>
            <Column gap="xs">
                <Text role="heading" variant="title">
                    {nameLog(log)}
                </Text>
                <Text tone="soft">
                    {joinDetails(
                        nameDay(log.date, today),
                        describeLength(log),
                        log.sets.length > 0 && t('training.setCount', { count: log.sets.length }),
                    )}
                </Text>
            </Column>
            {pills.length > 0 ? (
                <Inline wrap>
                    {pills.map(pill => (
                        <Pill key={pill.icon} {...pill} />
                    ))}
                </Inline>
            ) : null}
            {log.note ? (
                <Card variant="tinted">
                    <Text selectable>{log.note}</Text>
                </Card>
            ) : null}
        </>
    );
};

export default LogHeading;
