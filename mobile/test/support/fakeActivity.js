const { Activity: RealActivity, createElement, useState } = jest.requireActual('react');

/** With idle time, React prepares the tabs that she has not opened. That nearly doubles the work of a test. */
export const idleTime = { comes: false };

export const Activity = ({ mode, children }) => {
    const isHidden = mode === 'hidden';
    const [isWanted, setIsWanted] = useState(idleTime.comes);
    if (!isHidden && !isWanted) {
        setIsWanted(true);
    }

    // The test renderer leaves no mark on what is hidden. A phone gives it `display: 'none'`.
    return createElement(
        'View',
        { style: { display: isHidden ? 'none' : 'contents' } },
        createElement(RealActivity, { mode }, isWanted ? children : null),
    );
};
