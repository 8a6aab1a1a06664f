import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useUiStyles } from './styles';

export const ProgressBar = ({ label, share }: { label: string; share: number }): ReactElement => {
    const st = useUiStyles();
    return (
        <View
            role="progressbar"
            aria-label={label}
            aria-valuenow={Math.round(share * 100)}
            style={st.gauge}
        >
            <View style={[st.gaugeFill, { width: `${share * 100}%` }]} />
        </View>
    );
};
