import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ProgressBar as PaperProgressBar } from 'react-native-paper';

import { usePalette } from '@/theme/paletteContext';

import { useUiStyles } from './styles';

/** It moves in one step: Paper's `progress` would animate each change while taps are being timed. */
export const ProgressBar = ({ label, share }: { label: string; share: number }): ReactElement => {
    const st = useUiStyles();
    return (
        <View style={st.progress}>
            <PaperProgressBar
                // Paper takes 0 for no value, and would stay where it was.
                animatedValue={share || Number.EPSILON}
                color={usePalette().sandStrong}
                aria-label={label}
                aria-valuenow={Math.round(share * 100)}
                aria-busy={false}
                style={[st.progress, st.plain]}
            />
        </View>
    );
};
