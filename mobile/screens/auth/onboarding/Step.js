import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Button from '../../../components/Button';
import { Inline } from '../../../components/layout';
import Notice from '../../../components/Notice';
import useSignOut from '../../../src/hooks/useSignOut';
import { themedStyles, useTheme } from '../../../src/theme';
import AuthFrame from '../AuthFrame';
import { useOnboarding } from './useOnboarding';

const StepIndicator = ({ index, count }) => {
    const styles = useStyles();
    const { t } = useTranslation();
    return (
        <Inline
            accessible
            role="img"
            aria-label={t('accounts.onboarding.step', { number: index + 1, total: count })}
            gap="xs"
        >
            {Array.from({ length: count }, (_, place) => (
                <View key={place} style={[styles.dash, place <= index && styles.reached]} />
            ))}
        </Inline>
    );
};

const SignOutButton = () => (
    <Button variant="plain" label={useTranslation().t('settings.signOut.action')} onPress={useSignOut()} />
);

/** The main button submits `form`, and `action` overrides its props. `skipLabel` adds a way past the step. */
const Step = ({ form, action, skipLabel, children, ...frame }) => {
    const { t } = useTranslation();
    const { index, count, next } = useOnboarding();
    const { isCramped } = useTheme();
    // With large text, a second button above the keyboard would leave no room for the field.
    const skip = skipLabel ? <Button variant="plain" label={skipLabel} onPress={next} /> : null;

    return (
        <AuthFrame
            leading={index === 0 ? <SignOutButton /> : undefined}
            progress={<StepIndicator index={index} count={count} />}
            footer={
                <>
                    <Notice message={form?.problem} />
                    <Button
                        label={t('accounts.onboarding.continue')}
                        busy={form?.isSubmitting}
                        onPress={form?.submit ?? next}
                        {...action}
                    />
                    {isCramped ? null : skip}
                </>
            }
            {...frame}
        >
            {children}
            {isCramped ? skip : null}
        </AuthFrame>
    );
};

const useStyles = themedStyles(({ colors, radius }) => ({
    dash: { flex: 1, height: 6, borderRadius: radius.round, backgroundColor: colors.line },
    reached: { backgroundColor: colors.primary },
}));

export default Step;
