import { signInInput } from '@damson/domain/schemas/accounts';

import Button from '../../components/Button';
import FormField from '../../components/form/FormField';
import Mark from '../../components/Mark';
import Notice from '../../components/Notice';
import { ScrollBody } from '../../components/screen/bodies';
import Screen from '../../components/screen/Screen';
import { useSession } from '../../src/context/SessionContext';
import useSchemaForm from '../../src/hooks/useSchemaForm';

const SignInScreen = () => {
    const session = useSession();
    const form = useSchemaForm({
        schema: signInInput,
        defaultValues: { email: '', password: '' },
        onSubmit: async values => session.signIn(await session.publicHttp.post('/auth/login', values)),
    });

    return (
        <Screen bare>
            <ScrollBody>
                <Mark size={72} />
                <FormField form={form} name="email" label="Email" />
                <FormField form={form} name="password" label="Password" secureTextEntry />
                <Notice message={form.problem} />
                <Button label="Sign in" busy={form.isSubmitting} onPress={form.submit} />
            </ScrollBody>
        </Screen>
    );
};

export default SignInScreen;
