import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { usePadStyles } from './styles';

/**
 * Lets touches through to the tap surface. Android sends every finger to the first one's view, and
 * drops them all once that view has unmounted, so a thumb resting on a rating would swallow each tap.
 */
export const Untouchable = ({ style, ...rest }: ViewProps): ReactElement => (
    <View style={[usePadStyles().untouchable, style]} {...rest} />
);
