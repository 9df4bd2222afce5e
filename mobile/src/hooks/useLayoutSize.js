import { useCallback, useState } from 'react';

/**
 * Gives `[{ width, height }, onLayout, ref]`. Both are 0 until the view has been laid out, which with the
 * `ref` is known before its first paint.
 */
const useLayoutSize = () => {
    const [size, setSize] = useState({ width: 0, height: 0 });

    const resize = useCallback((width, height) => {
        // A screen that another covers can be reported as having no size.
        if (width > 0) {
            setSize(last => (last.width === width && last.height === height ? last : { width, height }));
        }
    }, []);

    const onLayout = ({ nativeEvent: { layout } }) => resize(layout.width, layout.height);
    const ref = useCallback(view => resize(view?.offsetWidth, view?.offsetHeight), [resize]);
    return [size, onLayout, ref];
};

export default useLayoutSize;
