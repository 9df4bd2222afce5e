import EmptyState from '../EmptyState';
import Loadable from '../Loadable';
import { ScrollBody } from './bodies';
import Screen from './Screen';

/** A screen whose subject is not there: loading or failed as its `queries` are, and then the `empty` state. */
const EmptyScreen = ({ queries, empty, ...screen }) => (
    <Screen {...screen}>
        <ScrollBody>
            <Loadable of={queries}>
                <EmptyState {...empty} />
            </Loadable>
        </ScrollBody>
    </Screen>
);

export default EmptyScreen;
