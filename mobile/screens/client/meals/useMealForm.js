import { withServings } from '@damson/domain/foods';
import { likelyTime, slotAt } from '@damson/domain/meals';
import { mealForm } from '@damson/domain/schemas/nutrition';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showDone, showProblem, showUndo } from '../../../src/banners';
import { useConfirm } from '../../../src/hooks/useConfirm';
import useLeaveGuard from '../../../src/hooks/useLeaveGuard';
import useSchemaForm from '../../../src/hooks/useSchemaForm';
import { useTypedBefore } from '../../../src/hooks/useWayBack';
import { formatDate, rightNow } from '../../../src/i18n/dates';
import { newId } from '../../../src/ids';
import { useMealActions } from '../../../src/queries/nutrition';
import { figuresFromText, figuresToText, fillIn } from '../../common/nutrition/figures';
import useMealPhoto from './useMealPhoto';

const newMeal = ({ date, slot = slotAt(rightNow().time), idea }) => ({
    ...idea,
    date,
    slot,
    time: likelyTime({ date, slot }, rightNow()),
});

const toFormValues = meal => ({
    date: meal.date,
    slot: meal.slot,
    time: meal.time ?? null,
    name: meal.name ?? '',
    note: meal.note ?? '',
    ...figuresToText(meal),
});

/** All that Meal Entry does, to a `meal` of hers or to a new one at a `date`, perhaps from an `idea`. */
const useMealForm = ({ meal, ...start }) => {
    const { t } = useTranslation();
    const confirm = useConfirm();
    const { save, remove, restore } = useMealActions();
    // Made once, so that a second tap while the screen slides away saves the same meal.
    const [id] = useState(() => meal?.id ?? newId());
    const photo = useMealPhoto(meal);
    const [servings, setServings] = useState(start.idea?.servings ?? []);
    const [defaultValues] = useState(() => toFormValues(meal ?? newMeal(start)));
    const offeredTime = useRef(meal ? undefined : defaultValues.time);

    // She goes back to the day that she came from, so she is told when the meal went to another.
    const announce = ({ date, slot }) => {
        const elsewhere =
            date !== start.date && t('nutrition.entry.savedFor', { day: formatDate(date, 'long') });
        if (!meal) {
            showUndo(elsewhere || t(`nutrition.logged.${slot}`), () => remove(id));
        } else if (elsewhere) {
            showDone(elsewhere);
        }
    };

    const form = useSchemaForm({
        schema: mealForm,
        defaultValues,
        onSubmit: async values => {
            if (hasChanges || !meal || meal.pending?.refusal) {
                await save({ ...values, id, ...(photo.isChanged && { photoPath: null }) }, photo.picked);
            }
            leave();
            announce(values);
        },
    });
    const hasChanges = form.isDirty || photo.isChanged;
    const leave = useLeaveGuard(hasChanges);
    useTypedBefore(form);

    /** The time follows the slot and the day, until she sets it herself. */
    const offerTime = earlierMeal => {
        if (form.getValues('time') === offeredTime.current) {
            offeredTime.current = likelyTime(form.getValues(), rightNow(), earlierMeal);
            fillIn(form, { time: offeredTime.current });
        }
    };

    const move = place => {
        fillIn(form, place);
        offerTime();
    };

    const describeAs = figures => fillIn(form, { name: figures.name, ...figuresToText(figures) });

    const changeServings = next => {
        const values = form.getValues();
        describeAs(withServings({ name: values.name, ...figuresFromText(values) }, servings, next));
        setServings(next);
    };

    const copy = earlierMeal => {
        describeAs(earlierMeal);
        offerTime(earlierMeal);
        setServings([]);
    };

    // What she typed has the foods' figures in it, so on the way back they are not listed again.
    const choosePhoto = source => photo.choose(source, { meal, ideaName: null, typed: form.getValues() });

    // A photo goes with its meal and cannot be brought back, so that deletion asks in place of an Undo.
    const deleteMeal = async () => {
        const question = {
            ...t('nutrition.entry.deleteQuestion', { returnObjects: true }),
            destructive: true,
        };
        if (meal.photoPath && !(await confirm(question))) {
            return;
        }
        await remove(meal.id);
        leave();
        if (!meal.photoPath) {
            showUndo(t('nutrition.entry.deleted'), () => restore(meal));
        }
    };

    return {
        form,
        photo: { ...photo, choose: choosePhoto },
        servings,
        changeServings,
        copy,
        move,
        deleteMeal: () => deleteMeal().catch(showProblem),
    };
};

export default useMealForm;
