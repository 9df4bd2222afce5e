import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';

import { explain } from '../i18n/explain';

/**
 * A react-hook-form whose `submit` checks the values against `schema` and hands the result to `onSubmit`.
 * If that throws, the reason goes beside its field or else into `problem`, and what was typed stays.
 */
const useSchemaForm = ({ schema, defaultValues, onSubmit }) => {
    const form = useForm({ resolver: zodResolver(schema), defaultValues });
    const { errors, isDirty, isSubmitting } = form.formState;
    const isBusy = useRef(false);

    const showFailure = error => {
        const known = Object.entries(error.fields ?? {}).filter(
            ([name]) => form.getValues(name) !== undefined,
        );
        known.forEach(([name, message]) => form.setError(name, { message }));
        if (known.length === 0) {
            form.setError('root', { message: explain(error) });
        }
    };

    // A second tap can arrive before the button has rendered as busy.
    const submit = async () => {
        if (!isBusy.current) {
            isBusy.current = true;
            await form
                .handleSubmit(values => onSubmit(values))()
                .catch(showFailure);
            isBusy.current = false;
        }
    };

    return { ...form, submit, isDirty, isSubmitting, problem: errors.root?.message };
};

export default useSchemaForm;
