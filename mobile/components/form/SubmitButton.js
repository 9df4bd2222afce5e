import { useTranslation } from 'react-i18next';

import Button from '../Button';

/** Submits a `useSchemaForm`. It says "Save" unless it is given a `label`. */
const SubmitButton = ({ form, ...props }) => {
    const { t } = useTranslation();
    return <Button label={t('common.save')} busy={form.isSubmitting} onPress={form.submit} {...props} />;
};

export default SubmitButton;
