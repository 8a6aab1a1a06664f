import { calibration } from './calibration';
import { general } from './general';
import { library } from './library';
import { playing } from './playing';
import { results } from './results';
import { settings } from './settings';
import { stopping } from './stopping';

/** The source text. Every other language has these keys and these placeholders. */
export const english = {
    ...general,
    ...playing,
    ...stopping,
    ...results,
    ...calibration,
    ...library,
    ...settings,
};
