import { useTranslation } from 'react-i18next';

import Button from '../Button';
import { Inline } from '../layout';
import Notice from '../Notice';

/**
 * The button that submits a `useSchemaForm`, beneath whatever kept it from saving. It says "Save" unless it
 * is given a `label`, and shares its row with the button `beside`.
 */
const FormFooter = ({ form, beside, ...props }) => {
    const { t } = useTranslation();
    const button = { label: t('common.save'), busy: form.isSubmitting, onPress: form.submit, ...props };

    return (
        <>
            <Notice message={form.problem} />
            {beside ? (
                <Inline wrap gap="md">
                    {beside}
                    <Button grow {...button} />
                </Inline>
            ) : (
                <Button {...button} />
            )}
        </>
    );
};

export default FormFooter;
