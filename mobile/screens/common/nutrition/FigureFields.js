import { MACROS } from '@damson/domain/schemas/nutrition';
import { useTranslation } from 'react-i18next';

import FieldFrame from '../../../components/form/FieldFrame';
import FormField from '../../../components/form/FormField';
import NumberField from '../../../components/form/NumberField';
import { Inline } from '../../../components/layout';
import { unitOf } from './wording';

const FigureFields = ({ form, hint }) => {
    const { t } = useTranslation();
    const propsOf = name => ({
        form,
        name,
        as: NumberField,
        label: t(`nutrition.nutrient.${name}`),
        unit: unitOf(name),
    });

    return (
        <>
            <FormField whole {...propsOf('kcal')} />
            <FieldFrame hint={hint}>
                <Inline wrap align="flex-start">
                    {MACROS.map(macro => (
                        <FormField key={macro} grow {...propsOf(macro)} />
                    ))}
                </Inline>
            </FieldFrame>
        </>
    );
};

export default FigureFields;
