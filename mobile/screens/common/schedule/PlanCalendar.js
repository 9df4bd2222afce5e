import { weeksOf } from '@damson/domain/assignments';
import { addDays } from '@damson/domain/dates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListBody } from '../../../components/screen/bodies';
import Section from '../../../components/Section';
import Text from '../../../components/Text';
import useOnNewDay from '../../../src/hooks/useOnNewDay';
import { useRefreshClient } from '../../../src/queries/records';
import PlanSummary from './PlanSummary';
import WeekStrip from './WeekStrip';
import { describeRange, nameWeek } from './wording';
import { WorkoutMenuHost } from './WorkoutMenuButton';
import WorkoutRows from './WorkoutRows';

const LaterWeek = ({ week, today }) => {
    const { t } = useTranslation();
    const holds = day => week.from <= day && day <= week.to;
    const nearby = (holds(today) && 'this') || (holds(addDays(today, 7)) && 'next');

    return (
        <Section title={nearby ? t(`schedule.week.${nearby}`) : nameWeek(week)} note={describeRange(week)}>
            <WorkoutRows workouts={week.workouts} today={today} />
        </Section>
    );
};

/** One week of a plan as a calendar, with the weeks after it beneath. `children` go in its summary card. */
const PlanCalendar = ({ plan, today, children }) => {
    const { t } = useTranslation();
    const [chosenDay, setChosenDay] = useState(null);
    useOnNewDay(today, () => setChosenDay(null));

    const weeks = weeksOf(plan, plan.calendar);
    const day = chosenDay ?? plan.pausedOn ?? today;
    const index = Math.max(0, weeks.filter(({ from }) => from <= day).length - 1);
    const week = weeks[index];
    const stepTo = other => (other ? () => setChosenDay(other.from) : undefined);

    const header = (
        <>
            <PlanSummary plan={plan} today={today}>
                {children}
            </PlanSummary>
            <WeekStrip
                week={week}
                today={today}
                onEarlier={stepTo(weeks[index - 1])}
                onLater={stepTo(weeks[index + 1])}
            />
            <WorkoutRows workouts={week.workouts} today={today} />
            {week.workouts.length === 0 ? (
                <Text tone="soft" align="center">
                    {t('schedule.week.empty')}
                </Text>
            ) : null}
        </>
    );

    return (
        <WorkoutMenuHost>
            <ListBody
                data={weeks.slice(index + 1).filter(({ workouts }) => workouts.length > 0)}
                keyExtractor={({ from }) => from}
                renderItem={({ item }) => <LaterWeek week={item} today={today} />}
                initialNumToRender={1}
                maxToRenderPerBatch={2}
                windowSize={3}
                ListHeaderComponent={header}
                onRefresh={useRefreshClient(plan.clientId)}
            />
        </WorkoutMenuHost>
    );
};

export default PlanCalendar;
