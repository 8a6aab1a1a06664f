import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useUiStyles } from './styles';

/** Dims what is behind a sheet. Paper has a backdrop only inside its centred Modal. */
export const Scrim = ({ onPress }: { onPress: () => void }): ReactElement => (
    <View
        testID="scrim"
        style={useUiStyles().scrim}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onPress}
    />
);
