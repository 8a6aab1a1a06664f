import { createContext, use, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

export const ScrollToContext = createContext<((target: View) => void) | null>(null);

interface ScrollTargetProps {
    /** Each new number brings the children to the top of the screen. 0 asks for nothing. */
    request: number;
    children: ReactNode;
}

export const ScrollTarget = ({ request, children }: ScrollTargetProps): ReactElement => {
    const scrollTo = use(ScrollToContext);
    const view = useRef<View>(null);
    useEffect(() => {
        if (request > 0 && view.current) scrollTo?.(view.current);
    }, [request, scrollTo]);
    return (
        <View ref={view} collapsable={false}>
            {children}
        </View>
    );
};
