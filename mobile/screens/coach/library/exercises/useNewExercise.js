import { exerciseInput } from '@damson/domain/schemas/exercises';
import { useState } from 'react';

import useSchemaForm from '../../../../src/hooks/useSchemaForm';
import { newId } from '../../../../src/ids';
import { useExerciseWriter } from '../../../../src/queries/exercises';
import { exerciseFormValues } from './ExerciseFields';

/** A `form` that `isOpen` from `open(name)` until it is saved or she calls `close()`. */
const useNewExercise = onCreated => {
    const writer = useExerciseWriter();
    const [id, setId] = useState(null);
    const close = () => setId(null);

    const form = useSchemaForm({
        schema: exerciseInput,
        defaultValues: exerciseFormValues({}),
        onSubmit: async values => {
            onCreated(await writer.save({ ...values, id }));
            close();
        },
    });

    const open = name => {
        form.reset(exerciseFormValues({ name }));
        setId(newId());
    };

    return { form, isOpen: id !== null, open, close };
};

export default useNewExercise;
