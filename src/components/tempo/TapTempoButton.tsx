import { useRef, type ReactElement } from 'react';

import { tappedBpm, withTap } from '@/core/tempo/tapTempo';
import { useI18n } from '@/hooks/useI18n';

import { PillButton } from '../ui/PillButton';

/** Gives the tempo at which it is pressed, from the second press on. */
export const TapTempoButton = ({ onTempo }: { onTempo: (bpm: number) => void }): ReactElement => {
    const { t } = useI18n();
    const timesMs = useRef<readonly number[]>([]);
    const tap = (): void => {
        timesMs.current = withTap(timesMs.current, performance.now());
        const bpm = tappedBpm(timesMs.current);
        if (bpm !== null) onTempo(bpm);
    };
    return (
        <PillButton
            label={t('tempo.tap')}
            accessibilityHint={t('tempo.tapHint')}
            testID="tempo-tap"
            onPress={tap}
        />
    );
};
