import Text from '../Text';
import TextField from './TextField';

/** Holds the text as typed; `typedNumberIn` turns it into a number. */
const NumberField = ({ whole, unit, ...props }) => (
    <TextField
        inputMode={whole ? 'numeric' : 'decimal'}
        selectTextOnFocus
        trailing={unit ? <Text tone="soft">{unit}</Text> : null}
        {...props}
    />
);

export default NumberField;
