import { sortBy } from '@damson/domain/lists';
import { PHOTO_VIEWS, sharedView } from '@damson/domain/photos';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import EmptyState from '../../../../components/EmptyState';
import { Column, Inline } from '../../../../components/layout';
import Loadable from '../../../../components/Loadable';
import Notice from '../../../../components/Notice';
import { ScrollBody } from '../../../../components/screen/bodies';
import Screen from '../../../../components/screen/Screen';
import Segments from '../../../../components/Segments';
import { useMe } from '../../../../src/context/MeContext';
import { formatDate } from '../../../../src/i18n/dates';
import { useCheckIns } from '../../../../src/queries/photos';
import { viewInSentence } from '../wording';
import Changes from './Changes';
import DateChoice from './DateChoice';
import SideBySide from './SideBySide';
import SliderCompare from './SliderCompare';

const LAYOUTS = ['sideBySide', 'slider'];

const Comparison = ({ clientId, checkIns }) => {
    const { t } = useTranslation();
    const [dates, setDates] = useState([]);
    const [chosenView, setView] = useState(null);
    const [layout, setLayout] = useState(LAYOUTS[0]);

    const chosen = checkIns.filter(checkIn => dates.includes(checkIn.date));
    const pair = sortBy(chosen.length === 2 ? chosen : [checkIns[0], checkIns.at(-1)], ({ date }) => date);
    const [before, after] = pair;
    const view = chosenView ?? sharedView(before, after);
    const lacking = pair.find(checkIn => !checkIn[view]);

    const dateChoice = (name, shown, other) => (
        <Column grow>
            <DateChoice
                label={t(`photos.compare.${name}`)}
                value={shown.date}
                checkIns={checkIns.filter(checkIn => checkIn !== other)}
                onChange={date => setDates([date, other.date])}
            />
        </Column>
    );

    return (
        <>
            <Segments
                label={t('photos.viewLabel')}
                options={PHOTO_VIEWS.map(value => ({ value, label: t(`photos.view.${value}`) }))}
                value={view}
                onChange={setView}
            />
            <Inline align="stretch">
                {dateChoice('before', before, after)}
                {dateChoice('after', after, before)}
            </Inline>
            {layout === 'slider' && !lacking ? (
                <SliderCompare before={before[view]} after={after[view]} />
            ) : (
                <SideBySide clientId={clientId} pair={pair} view={view} />
            )}
            {lacking ? (
                <Notice
                    tone="accent"
                    icon="information-circle-outline"
                    message={t('photos.compare.lacking', {
                        view: viewInSentence(view),
                        date: formatDate(lacking.date, 'withYear'),
                    })}
                />
            ) : (
                <Segments
                    label={t('photos.compare.layout')}
                    options={LAYOUTS.map(value => ({ value, label: t(`photos.compare.${value}`) }))}
                    value={layout}
                    onChange={setLayout}
                />
            )}
            <Changes clientId={clientId} from={before.date} to={after.date} />
        </>
    );
};

const CompareScreen = ({ navigation, route }) => {
    const { t } = useTranslation();
    const { clientId } = route.params;
    const isMine = useMe().id === clientId;
    const checkIns = useCheckIns(clientId);
    const add = {
        label: t('photos.add'),
        icon: 'camera',
        onPress: () => navigation.navigate('PhotoCheckIn'),
    };

    return (
        <Screen clientId={clientId} title={t('photos.compare.title')}>
            <ScrollBody>
                <Loadable of={checkIns}>
                    {checkIns.items.length > 1 ? (
                        <Comparison clientId={clientId} checkIns={checkIns.items} />
                    ) : (
                        <EmptyState
                            icon="git-compare-outline"
                            title={t('photos.compare.tooFew.title')}
                            message={t(`photos.compare.tooFew.${isMine ? 'message' : 'coachMessage'}`)}
                            action={isMine ? add : null}
                        />
                    )}
                </Loadable>
            </ScrollBody>
        </Screen>
    );
};

export default CompareScreen;
