import type { ReactElement } from 'react';

import { Typography } from '@/components/ui/Typography';
import { useIsShort } from '@/hooks/useIsShort';

export const BreakCountdown = ({ secondsLeft }: { secondsLeft: number }): ReactElement => {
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
