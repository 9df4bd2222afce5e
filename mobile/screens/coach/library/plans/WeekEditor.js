import { WEEKDAYS } from '@damson/domain/dates';
import { copyWorkout, repeatWeek, withoutWorkout, withWorkout, workoutsInWeek } from '@damson/domain/plans';
import { WEEKS } from '@damson/domain/schemas/plans';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import MenuSheet from '../../../../components/MenuSheet';
import RowGroup from '../../../../components/RowGroup';
import Section from '../../../../components/Section';
import { showUndo } from '../../../../src/banners';
import { nameWeekday } from '../../../../src/i18n/dates';
import { newId } from '../../../../src/ids';
import { RestRow, WorkoutRow } from './dayRows';
import PlaceSheet from './PlaceSheet';
import RepeatSheet from './RepeatSheet';
import WeekPicker from './WeekPicker';
import { nameWorkout } from './wording';

const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];

const WeekEditor = ({ plan, week, change, onWeekChange }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const [open, setOpen] = useState(null);
    const close = () => setOpen(null);
    const workouts = workoutsInWeek(plan, week);

    const edit = workout => navigation.navigate('PlanWorkout', { planId: plan.id, workout });

    const addOn = dayOfWeek => {
        const titles = LETTERS.map(letter => t('library.workout.lettered', { letter }));
        const title = titles.find(unused => !workouts.some(workout => workout.title === unused)) ?? '';
        edit({ id: newId(), week, dayOfWeek, title, items: [] });
    };

    const remove = workout => {
        change(draft => withoutWorkout(draft, workout.id));
        showUndo(t('library.workout.removed'), () => change(draft => withWorkout(draft, workout)));
    };

    const place = to => {
        change(draft =>
            open.sheet === 'copy'
                ? copyWorkout(draft, open.workout, to, newId)
                : withWorkout(draft, { ...open.workout, week: to.week, dayOfWeek: to.days[0] }),
        );
        onWeekChange(to.week);
    };

    const actionsOn = workout => [
        {
            icon: 'copy-outline',
            label: t('library.workout.copy.action'),
            onPress: () => setOpen({ sheet: 'copy', workout }),
        },
        {
            icon: 'calendar-outline',
            label: t('library.workout.move.action'),
            onPress: () => setOpen({ sheet: 'move', workout }),
        },
        {
            icon: 'add',
            label: t('library.week.addAnother', { day: nameWeekday(workout.dayOfWeek) }),
            onPress: () => addOn(workout.dayOfWeek),
        },
        {
            icon: 'trash-outline',
            label: t('common.remove'),
            destructive: true,
            onPress: () => remove(workout),
        },
    ];

    const rowsOf = day => {
        const placed = workouts.filter(workout => workout.dayOfWeek === day);
        return placed.length === 0 ? (
            <RestRow key={day} day={day} onAdd={() => addOn(day)} />
        ) : (
            placed.map(workout => (
                <WorkoutRow
                    key={workout.id}
                    workout={workout}
                    onOpen={() => edit(workout)}
                    onMenu={() => setOpen({ sheet: 'menu', workout })}
                />
            ))
        );
    };

    const repeat = {
        icon: 'repeat',
        label: t('library.repeat.action'),
        onPress: () => setOpen({ sheet: 'repeat' }),
    };

    return (
        <Section
            title={t('library.week.numbered', { number: week })}
            action={workouts.length > 0 && week < WEEKS.max ? repeat : null}
        >
            <WeekPicker plan={plan} week={week} onChange={onWeekChange} />
            <RowGroup>{WEEKDAYS.flatMap(rowsOf)}</RowGroup>
            {open?.sheet === 'menu' ? (
                <MenuSheet
                    title={nameWorkout(open.workout)}
                    actions={actionsOn(open.workout)}
                    onClose={close}
                />
            ) : null}
            {['copy', 'move'].includes(open?.sheet) ? (
                <PlaceSheet
                    mode={open.sheet}
                    plan={plan}
                    workout={open.workout}
                    onPlace={place}
                    onClose={close}
                />
            ) : null}
            {open?.sheet === 'repeat' ? (
                <RepeatSheet
                    plan={plan}
                    week={week}
                    onRepeat={until => change(draft => repeatWeek(draft, { week, until }, newId))}
                    onClose={close}
                />
            ) : null}
        </Section>
    );
};

export default WeekEditor;
