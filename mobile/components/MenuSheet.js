import { useRef } from 'react';
import { View } from 'react-native';

import Row from './Row';
import Sheet from './Sheet';

/** `actions` are `{ icon, label, detail?, destructive?, onPress }`; false ones are left out. */
const MenuSheet = ({ title, actions, onClose }) => {
    const sheet = useRef(null);

    return (
        <Sheet ref={sheet} title={title} onClose={onClose}>
            <View>
                {actions.filter(Boolean).map(({ icon, label, detail, destructive, onPress }) => (
                    <Row
                        key={label}
                        title={label}
                        detail={detail}
                        tone={destructive ? 'danger' : undefined}
                        icon={icon}
                        chevron={false}
                        onPress={() => sheet.current.close(onPress)}
                    />
                ))}
            </View>
        </Sheet>
    );
};

export default MenuSheet;
