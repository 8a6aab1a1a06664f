import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useUiStyles } from './styles';

/** Dims what is behind an overlay. It takes no focus: the overlay has its own button to close it. */
export const Scrim = ({ onPress }: { onPress: () => void }): ReactElement => (
    <View
        style={useUiStyles().scrim}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onPress}
    />
);
