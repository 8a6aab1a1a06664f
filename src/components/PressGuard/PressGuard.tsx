import { createContext, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createPressLog } from '@/core/input/presses';

import { useUiStyles } from '../ui/styles';
import { useTouchFilter } from './useTouchFilter';

export const PressLogContext = createContext(createPressLog());

/** Hears every touch before the screens do, and keeps a double tap off whatever its first half brought up. */
export const PressGuard = ({ children }: { children: ReactNode }): ReactElement => {
    const [log] = useState(createPressLog);
    return (
        <PressLogContext value={log}>
            <View testID="press-guard" style={useUiStyles().fill} {...useTouchFilter(log)}>
                {children}
            </View>
        </PressLogContext>
    );
};
