import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useIsShort } from '@/hooks/useIsShort';
import type { LiveRun } from '@/state/liveRun';

import { Typography } from '../ui/Typography';

export const CountIn = ({ live }: { live: LiveRun }): ReactElement | null => {
    const isShort = useIsShort();
    const count = useStore(live, (state) => (state.phase === 'countIn' ? state.countIn : null));
    if (count === null) return null;
    return (
        <Typography size={isShort ? 'large' : 'huge'} allowFontScaling={false} testID="count-in">
            {count}
        </Typography>
    );
};
