import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useUiStyles } from './styles';

export const SCRIM_ID = 'scrim';

/** Dims what is behind a sheet. Paper has a backdrop only inside its centred Modal. */
export const Scrim = ({ onPress }: { onPress: () => void }): ReactElement => (
    <View
        id={SCRIM_ID}
        testID="scrim"
        style={useUiStyles().scrim}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onPress}
    />
);
