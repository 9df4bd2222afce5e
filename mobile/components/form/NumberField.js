import { useState } from 'react';

import Text from '../Text';
import TextField from './TextField';

/** Holds the text as typed; `typedNumberIn` turns it into a number. */
const NumberField = ({ whole, unit, ...props }) => {
    // The selection comes a moment after the focus, so in an empty field it could swallow her first digit.
    const [startedFilled] = useState(Boolean(props.value));

    return (
        <TextField
            inputMode={whole ? 'numeric' : 'decimal'}
            selectTextOnFocus={startedFilled}
            trailing={unit ? <Text tone="soft">{unit}</Text> : null}
            {...props}
        />
    );
};

export default NumberField;
