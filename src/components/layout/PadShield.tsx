import { use, useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { followAfterTaps } from '@/core/input/afterTaps';
import { eventNow } from '@/core/utils/time';

import { PressLogContext } from '../PressGuard/PressGuard';
import { useLayoutStyles } from './styles';

const LEAST_MS = 1000;

/** Covers where the pad was, for a second and then for as long as the player taps on in time. */
export const PadShield = (): ReactElement | null => {
    const st = useLayoutStyles();
    const log = use(PressLogContext);
    const [expectedUntil] = useState(() => followAfterTaps(log.recentTimesMs()));
    const [isUp, setIsUp] = useState(true);

    useEffect(() => {
        const check = (): void => {
            const leftMs = expectedUntil(log.recentTimesMs()) - eventNow();
            if (leftMs > 0) timer = setTimeout(check, Math.ceil(leftMs));
            else setIsUp(false);
        };
        let timer = setTimeout(check, LEAST_MS);
        return () => clearTimeout(timer);
    }, [expectedUntil, log]);

    return isUp ? <View collapsable={false} testID="pad-shield" style={st.lowerShield} /> : null;
};
