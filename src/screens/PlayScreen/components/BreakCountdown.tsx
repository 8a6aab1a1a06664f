import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import { Typography } from '@/components/ui/Typography';
import { BREAK_SECONDS } from '@/core/routines/routines';
import { useIsShort } from '@/hooks/useIsShort';

export const BreakCountdown = ({ onOver }: { onOver: () => void }): ReactElement => {
    const [secondsLeft, setSecondsLeft] = useState(BREAK_SECONDS);
    const end = useEffectEvent(onOver);

    useEffect(() => {
        const countdown = setInterval(() => setSecondsLeft((left) => Math.max(1, left - 1)), 1000);
        const timer = setTimeout(() => end(), BREAK_SECONDS * 1000);
        return () => {
            clearInterval(countdown);
            clearTimeout(timer);
        };
    }, []);

    return (
        <Typography
            size={useIsShort() ? 'result' : 'large'}
            tone="secondary"
            allowFontScaling={false}
        >
            {secondsLeft}
        </Typography>
    );
};
