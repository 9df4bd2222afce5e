import { SITES } from '@damson/domain/schemas/measurements';
import { useEffect, useState } from 'react';

import { useMe } from '../context/MeContext';
import { useKeepOlderReadings } from '../queries/measurements';

const AFTER_START_MS = 4000;

const SiteKeeper = ({ site }) => {
    useKeepOlderReadings(useMe().id, site);
    return null;
};

/** Once the start is over, fetches what the snapshot leaves out, so that every chart is whole without signal. */
const OlderReadings = () => {
    const [hasStarted, setHasStarted] = useState(false);

    useEffect(() => {
        const timer = setTimeout(() => setHasStarted(true), AFTER_START_MS);
        return () => clearTimeout(timer);
    }, []);

    return hasStarted ? SITES.map(site => <SiteKeeper key={site} site={site} />) : null;
};

export default OlderReadings;
