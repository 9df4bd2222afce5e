import { parseDecimal, parseWhole } from '@damson/domain/numbers';
import { NUTRIENTS } from '@damson/domain/schemas/nutrition';

/** Calories and macros as a form holds them. */
export const figuresToText = figures =>
    Object.fromEntries(NUTRIENTS.map(nutrient => [nutrient, String(figures?.[nutrient] ?? '')]));

/** What a form holds so far, with null for whatever is not a number yet. */
export const figuresFromText = values =>
    Object.fromEntries(
        NUTRIENTS.map(nutrient => {
            const amount = (nutrient === 'kcal' ? parseWhole : parseDecimal)(values[nutrient]);
            return [nutrient, Number.isNaN(amount) ? null : amount];
        }),
    );

/** Sets values as if she had typed them: they count as changes, and clear the errors that they mend. */
export const fillIn = (form, values) =>
    Object.entries(values).forEach(([name, value]) =>
        form.setValue(name, value, { shouldDirty: true, shouldValidate: form.getFieldState(name).invalid }),
    );
