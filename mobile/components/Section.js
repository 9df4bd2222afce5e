import { View } from 'react-native';

import { themedStyles } from '../src/theme';
import Button from './Button';
import { Inline } from './layout';
import Text from './Text';

/** A heading with a quiet `note` or a plain button (`action`, its props) at its side. */
const Section = ({ title, note, action, children }) => {
    const styles = useStyles();
    return (
        <View style={styles.section}>
            <Inline spread wrap>
                <Text role="heading" variant="section">
                    {title}
                </Text>
                {note ? (
                    <Text variant="detail" tone="soft">
                        {note}
                    </Text>
                ) : null}
                {action ? (
                    <View style={styles.action}>
                        <Button variant="plain" {...action} />
                    </View>
                ) : null}
            </Inline>
            {children}
        </View>
    );
};

const useStyles = themedStyles(({ space }) => ({
    section: { paddingTop: space.sm, gap: space.md },
    action: { marginVertical: -space.md, marginRight: -space.sm },
}));

export default Section;
