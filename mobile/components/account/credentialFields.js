import { mailedCode } from '@damson/domain/schemas/accounts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { themedStyles } from '../../src/theme';
import TextField from '../form/TextField';
import useBoxStyles from '../form/useBoxStyles';
import IconButton from '../IconButton';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false };

const useCodeStyle = () => [useBoxStyles().input, useStyles().code];

export const EmailField = props => (
    <TextField
        {...VERBATIM}
        label={useTranslation().t('accounts.field.email')}
        inputMode="email"
        autoComplete="email"
        // iOS offers a saved password only beside a field that it takes for the user name.
        textContentType="username"
        enterKeyHint="next"
        submitBehavior="submit"
        {...props}
    />
);

export const PasswordField = ({ isNew, ...props }) => {
    const styles = useStyles();
    const { t } = useTranslation();
    const [isShown, setIsShown] = useState(false);

    return (
        <TextField
            {...VERBATIM}
            label={t('accounts.field.password')}
            hint={isNew ? t('accounts.field.passwordHint') : undefined}
            autoComplete={isNew ? 'new-password' : 'current-password'}
            secureTextEntry={!isShown}
            enterKeyHint="go"
            trailing={
                <View style={styles.eye}>
                    <IconButton
                        icon={isShown ? 'eye-off-outline' : 'eye-outline'}
                        tone="soft"
                        label={t(isShown ? 'accounts.field.hidePassword' : 'accounts.field.showPassword')}
                        onPress={() => setIsShown(!isShown)}
                    />
                </View>
            }
            {...props}
        />
    );
};

/** `onComplete` is called as the sixth digit arrives. */
export const MailedCodeField = ({ onChange, onComplete, ...props }) => {
    const change = text => {
        onChange(text);
        if (mailedCode.safeParse(text).success) {
            onComplete?.();
        }
    };

    return (
        <TextField
            label={useTranslation().t('accounts.field.code')}
            inputMode="numeric"
            autoComplete="one-time-code"
            style={useCodeStyle()}
            onChange={change}
            {...props}
        />
    );
};

export const InviteCodeField = props => (
    <TextField
        {...VERBATIM}
        label={useTranslation().t('accounts.field.inviteCode')}
        autoCapitalize="characters"
        autoComplete="off"
        style={useCodeStyle()}
        enterKeyHint="go"
        {...props}
    />
);

const useStyles = themedStyles(({ space, type }) => ({
    code: { fontSize: type.stat.fontSize, fontWeight: type.strong.fontWeight, letterSpacing: 3 },
    eye: { marginRight: -space.md },
}));
