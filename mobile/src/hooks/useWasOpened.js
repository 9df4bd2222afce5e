import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';

/** Whether this screen has been in front yet. A tab is mounted before it is. */
const useWasOpened = () => {
    const [wasOpened, setWasOpened] = useState(useNavigation().isFocused);
    useFocusEffect(useCallback(() => setWasOpened(true), []));
    return wasOpened;
};

export default useWasOpened;
