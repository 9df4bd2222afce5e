import { useState } from 'react';

/** Gives `[{ width, height }, onLayout]`. Both are 0 until the view has been laid out. */
const useLayoutSize = () => {
    const [size, setSize] = useState({ width: 0, height: 0 });

    const onLayout = ({ nativeEvent: { layout } }) => {
        // A screen that another covers can be reported as having no size.
        if (layout.width > 0) {
            setSize({ width: layout.width, height: layout.height });
        }
    };
    return [size, onLayout];
};

export default useLayoutSize;
