import { useController } from 'react-hook-form';

import TextField from './TextField';

/** Binds an input (`as`) to one value of a `useSchemaForm`. Every input takes `value`, `onChange` and `error`. */
const FormField = ({ form, name, as: Input = TextField, ...props }) => {
    const { field, fieldState } = useController({ control: form.control, name });
    return (
        <Input
            ref={field.ref}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
            {...props}
        />
    );
};

export default FormField;
