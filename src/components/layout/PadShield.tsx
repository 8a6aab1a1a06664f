import {
    createContext,
    use,
    useEffect,
    useEffectEvent,
    useLayoutEffect,
    useState,
    type ReactElement,
    type ReactNode,
} from 'react';
import { View } from 'react-native';

import { followAfterTaps } from '@/core/input/afterTaps';
import { eventNow } from '@/core/utils/time';

import { PressLogContext } from '../PressGuard/PressGuard';
import { useLayoutStyles } from './styles';

const LEAST_MS = 1000;

const PadShownContext = createContext<(isShown: boolean) => void>(() => undefined);

/** For the pad. Once it has gone, its place is shielded. */
export const useShieldAfterwards = (): void => {
    const setIsShown = use(PadShownContext);
    useLayoutEffect(() => {
        setIsShown(true);
        return () => setIsShown(false);
    }, [setIsShown]);
};

const Shield = ({ onOver }: { onOver: () => void }): ReactElement => {
    const st = useLayoutStyles();
    const log = use(PressLogContext);
    const [expectedUntil] = useState(() => followAfterTaps(log.recentTimesMs()));
    const end = useEffectEvent(onOver);

    useEffect(() => {
        const check = (): void => {
            const leftMs = expectedUntil(log.recentTimesMs()) - eventNow();
            if (leftMs > 0) timer = setTimeout(check, Math.ceil(leftMs));
            else end();
        };
        let timer = setTimeout(check, LEAST_MS);
        return () => clearTimeout(timer);
    }, [expectedUntil, log]);

    return <View collapsable={false} testID="pad-shield" style={st.lowerShield} />;
};

/**
 * Covers where the pad was, whichever screen takes its place, for a second and then for as long as
 * the player taps on in time.
 */
export const PadShield = ({ children }: { children: ReactNode }): ReactElement => {
    const [isUp, setIsUp] = useState(false);
    const [setIsPadShown] = useState(() => (isShown: boolean) => setIsUp(!isShown));
    return (
        <PadShownContext value={setIsPadShown}>
            {children}
            {isUp && <Shield onOver={() => setIsUp(false)} />}
        </PadShownContext>
    );
};
