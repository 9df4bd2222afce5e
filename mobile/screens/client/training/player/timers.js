import { endHold, extendRest, EXTRA_REST_SEC, stopTimers } from '@damson/domain/openWorkout';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../../components/Button';
import { Inline } from '../../../../components/layout';
import Countdown from './Countdown';

const RestButtons = memo(function RestButtons({ change }) {
    const { t } = useTranslation();
    const extra = { count: EXTRA_REST_SEC };
    return (
        <>
            <Button
                variant="plain"
                label={t('training.rest.extend', extra)}
                spokenLabel={t('training.rest.extendSpoken', extra)}
                onPress={() => change(extendRest)}
            />
            <Button
                variant="plain"
                label={t('training.rest.skip')}
                spokenLabel={t('training.rest.skipSpoken')}
                onPress={() => change(stopTimers)}
            />
        </>
    );
});

export const Rest = ({ workout, change }) => {
    const { t } = useTranslation();
    return (
        <Inline wrap gap="xs">
            <Countdown
                label={t('training.rest.name')}
                endsAt={workout.restEndsAt}
                totalSec={workout.restSec}
            />
            <RestButtons change={change} />
        </Inline>
    );
};

export const Hold = ({ workout: { hold }, change }) => {
    const { t } = useTranslation();
    return (
        <>
            <Inline wrap>
                <Countdown
                    variant="figure"
                    label={t('training.hold.name')}
                    endsAt={hold.endsAt}
                    totalSec={hold.set.seconds}
                />
                <Button variant="plain" label={t('common.cancel')} onPress={() => change(stopTimers)} />
            </Inline>
            <Button icon="stop" label={t('training.hold.stop')} onPress={() => change(endHold)} />
        </>
    );
};
