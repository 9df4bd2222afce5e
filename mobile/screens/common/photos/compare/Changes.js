import { quantityOf } from '@damson/domain/measurements';
import { readingsAround, timeApart } from '@damson/domain/photos';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import Pill from '../../../../components/Pill';
import Row from '../../../../components/Row';
import RowGroup from '../../../../components/RowGroup';
import Section from '../../../../components/Section';
import Text from '../../../../components/Text';
import useUnits from '../../../../src/hooks/useUnits';
import { useDailyReadings } from '../../../../src/queries/measurements';
import { useMostImprovedLift } from '../../../../src/queries/mostImprovedLift';
import ChangePill from '../../measurements/ChangePill';

/** What the figures say about the time between two photos. */
const Changes = ({ clientId, from, to }) => {
    const { t } = useTranslation();
    const units = useUnits();
    const weight = readingsAround(useDailyReadings(clientId, 'weight').items, from, to);
    const waist = readingsAround(useDailyReadings(clientId, 'waist').items, from, to);
    const lift = useMostImprovedLift(clientId, from, to);

    const { unit, count } = timeApart(from, to);
    const sites = Object.entries({ weight, waist }).filter(([, ends]) => ends);
    const gain = lift && units.format(lift.to - lift.from, 'mass');
    const describe = (ends, quantity) =>
        t('photos.compare.fromTo', {
            from: units.format(ends.from, quantity),
            to: units.format(ends.to, quantity),
        });

    return (
        <Section title={t(`photos.compare.${unit}`, { count })}>
            <RowGroup>
                {sites.map(([site, ends]) => (
                    <Row
                        key={site}
                        title={t(`measurements.site.${site}`)}
                        detail={describe(ends, quantityOf(site))}
                        trailing={<ChangePill clientId={clientId} site={site} change={ends.to - ends.from} />}
                    />
                ))}
                {lift ? (
                    <Row
                        title={lift.name}
                        detail={describe(lift, 'mass')}
                        trailing={
                            <Pill
                                tone="success"
                                icon="arrow-up"
                                label={gain}
                                spokenLabel={t('photos.compare.up', { amount: gain })}
                            />
                        }
                    />
                ) : null}
            </RowGroup>
            {sites.length === 0 ? <Text tone="soft">{t('photos.compare.noFigures')}</Text> : null}
        </Section>
    );
};

export default memo(Changes);
