import { typedNumberIn } from '@damson/domain/schemas/numbers';
import { WEEKS } from '@damson/domain/schemas/plans';
import { useState } from 'react';

const typedWeeks = typedNumberIn(WEEKS);

/** A field's `value`, `error` and `onChange` for a draft's `weeks`, which only ever get a valid number. */
const useTypedLength = (weeks, setWeeks) => {
    const [typed, setTyped] = useState(null);
    // What she typed stands until something else, such as repeating a week, changes the length.
    const value = typed?.weeks === weeks ? typed.text : String(weeks);

    const onChange = text => {
        const next = typedWeeks.safeParse(text).data ?? weeks;
        setTyped({ text, weeks: next });
        setWeeks(next);
    };

    return { value, error: typedWeeks.safeParse(value).error?.issues[0].message, onChange };
};

export default useTypedLength;
