import { readdirSync } from 'node:fs';
import path from 'node:path';

const FOLDER = path.join(__dirname, 'services');

/** Fresh fakes of what the release entry hands in. Each file in services/ makes some of them. */
export const fakeServices = () =>
    Object.assign({}, ...readdirSync(FOLDER).map(file => require(path.join(FOLDER, file)).default()));
