import type { Messages } from '../shape';
import { advice } from './advice';
import { backup } from './backup';
import { calibration } from './calibration';
import { general } from './general';
import { home } from './home';
import { input } from './input';
import { patterns } from './patterns';
import { paywall } from './paywall';
import { playing } from './playing';
import { progress } from './progress';
import { results } from './results';
import { routines } from './routines';
import { settings } from './settings';
import { sharing } from './sharing';
import { stats } from './stats';

/** Machine-made translation. */
export const italian: Messages = {
    ...advice,
    ...backup,
    ...calibration,
    ...general,
    ...home,
    ...input,
    ...patterns,
    ...paywall,
    ...playing,
    ...progress,
    ...results,
    ...routines,
    ...settings,
    ...sharing,
    ...stats,
};
