import { firstTargetFor, swapExercise } from '@damson/domain/plans';
import { MAX_ITEMS } from '@damson/domain/schemas/workoutItems';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../../components/Button';
import Loadable from '../../../../components/Loadable';
import Notice from '../../../../components/Notice';
import RowGroup from '../../../../components/RowGroup';
import Section from '../../../../components/Section';
import Text from '../../../../components/Text';
import { useConfirm } from '../../../../src/hooks/useConfirm';
import { useLibraryExercises } from '../../../../src/queries/exercises';
import ExercisePicker from '../exercises/ExercisePicker';
import ItemRow from './ItemRow';
import ItemSheet from './ItemSheet';
import MoveButtons from './MoveButtons';

// A row keeps its key as it moves, and so the screen reader's focus. An exercise may come twice.
const keyOf = (items, index) => {
    const { exerciseId } = items[index];
    return `${exerciseId}/${items.slice(0, index).filter(item => item.exerciseId === exerciseId).length}`;
};

/** A workout's exercises with their targets. It opens sheets, so it belongs on a screen and not in one. */
const ItemsField = ({ value: items, error, onChange }) => {
    const { t } = useTranslation();
    const confirm = useConfirm();
    const library = useLibraryExercises();
    const [isReordering, setIsReordering] = useState(false);
    const [open, setOpen] = useState(items.length === 0 ? { sheet: 'add' } : null);
    const close = () => setOpen(null);
    const showsArrows = isReordering && items.length > 1;

    const exerciseAt = index =>
        library.byId.get(items[index].exerciseId) ?? { name: t('library.exercise.title') };
    const replace = changed => onChange(Object.assign([...items], changed));

    const remove = async index => {
        const title = t('library.items.confirmRemove', { name: exerciseAt(index).name });
        if (await confirm({ title, confirmLabel: t('common.remove'), destructive: true })) {
            onChange(items.filter((item, at) => at !== index));
        }
    };

    const controlsAt = index =>
        showsArrows
            ? {
                  detail: null,
                  trailing: (
                      <MoveButtons
                          name={exerciseAt(index).name}
                          index={index}
                          count={items.length}
                          onMove={to => replace({ [index]: items[to], [to]: items[index] })}
                      />
                  ),
              }
            : { onPress: () => setOpen({ sheet: 'edit', index }) };

    const reorder = {
        label: t(isReordering ? 'library.items.reordered' : 'library.items.reorder'),
        onPress: () => setIsReordering(!isReordering),
    };

    return (
        <Section title={t('library.exercises.title')} action={items.length > 1 ? reorder : null}>
            <Loadable of={library}>
                {items.length === 0 ? (
                    <Text tone="soft">{t('library.items.empty')}</Text>
                ) : (
                    <RowGroup>
                        {items.map((item, index) => (
                            <ItemRow
                                key={keyOf(items, index)}
                                item={item}
                                exercise={exerciseAt(index)}
                                {...controlsAt(index)}
                            />
                        ))}
                    </RowGroup>
                )}
            </Loadable>
            <Notice message={error} />
            {items.length < MAX_ITEMS ? (
                <Button
                    variant="tinted"
                    icon="add"
                    label={t('library.items.add')}
                    onPress={() => setOpen({ sheet: 'add' })}
                />
            ) : (
                <Text tone="soft">{t('library.items.full', { max: MAX_ITEMS })}</Text>
            )}
            {open?.sheet === 'add' ? (
                <ExercisePicker
                    title={t('library.items.add')}
                    room={MAX_ITEMS - items.length}
                    onPick={exercises => onChange([...items, ...exercises.map(firstTargetFor)])}
                    onClose={close}
                />
            ) : null}
            {open?.sheet === 'swap' ? (
                <ExercisePicker
                    title={t('library.items.swapFor')}
                    exceptId={items[open.index].exerciseId}
                    onPick={([exercise]) =>
                        replace({ [open.index]: swapExercise(items[open.index], exercise) })
                    }
                    onClose={close}
                />
            ) : null}
            {open?.sheet === 'edit' ? (
                <ItemSheet
                    item={items[open.index]}
                    exercise={exerciseAt(open.index)}
                    onChange={item => replace({ [open.index]: item })}
                    onSwap={() => setOpen({ sheet: 'swap', index: open.index })}
                    onRemove={() => remove(open.index)}
                    onClose={close}
                />
            ) : null}
        </Section>
    );
};

export default ItemsField;
