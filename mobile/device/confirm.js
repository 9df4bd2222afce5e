import { Alert } from 'react-native';

// The system's alert, because iOS will not show a second modal view over an open sheet.
const confirm = ({ title, message, confirmLabel, cancelLabel, destructive }) =>
    new Promise(resolve => {
        const decline = () => resolve(false);
        Alert.alert(
            title,
            message,
            [
                { text: cancelLabel, style: 'cancel', onPress: decline },
                {
                    text: confirmLabel,
                    style: destructive ? 'destructive' : 'default',
                    onPress: () => resolve(true),
                },
            ],
            { cancelable: true, onDismiss: decline },
        );
    });

export default confirm;
