import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import Text from './Text';

/** A problem, spoken as it appears. The role alone does that only in a browser. */
const AlertText = ({ children: message, ...props }) => {
    useEffect(() => {
        AccessibilityInfo.announceForAccessibility(message);
    }, [message]);

    return (
        <Text role="alert" {...props}>
            {message}
        </Text>
    );
};

export default AlertText;
