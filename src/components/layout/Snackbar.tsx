import { useIsFocused } from '@react-navigation/native';
import {
    createContext,
    use,
    useCallback,
    useEffect,
    useState,
    type ReactElement,
    type ReactNode,
} from 'react';
import { Snackbar as PaperSnackbar } from 'react-native-paper';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { ShowSnackbarContext, type ShowSnackbar, type SnackbarMessage } from '@/hooks/useSnackbar';

import { useLayoutStyles } from './styles';

interface Shown extends SnackbarMessage {
    end: () => void;
    /** Starts its time, the first time that it is called. */
    markSeen: () => void;
}

const SHOWN_MS = 5000;
const SHOWN_WITH_ACTION_MS = 10_000;

const ShownContext = createContext<Shown | null>(null);

/** Holds the message and its time, so that both outlast a change of screen. It waits out one with no bar, such as Play. */
export const SnackbarProvider = ({ children }: { children: ReactNode }): ReactElement => {
    const [shown, setShown] = useState<Shown | null>(null);
    const show = useCallback<ShowSnackbar>((message) => {
        let timer: ReturnType<typeof setTimeout> | undefined;
        const withdraw = (): void => {
            clearTimeout(timer);
            setShown((current) => (current?.end === end ? null : current));
        };
        const end = (): void => {
            withdraw();
            message.onEnd?.();
        };
        const markSeen = (): void => {
            timer ??= setTimeout(end, message.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS);
        };
        setShown({ ...message, end, markSeen });
        return withdraw;
    }, []);
    return (
        <ShowSnackbarContext value={show}>
            <ShownContext value={shown}>{children}</ShownContext>
        </ShowSnackbarContext>
    );
};

const Bar = ({ text, action, end, markSeen, testID }: Shown): ReactElement => {
    const st = useLayoutStyles();
    useAnnouncement(text);
    useEffect(markSeen, [markSeen]);
    return (
        <PaperSnackbar
            visible
            duration={Infinity}
            elevation={0}
            maxFontSizeMultiplier={2}
            action={action && { ...action, contentStyle: st.snackbarAction }}
            aria-live="off"
            wrapperStyle={st.snackbarFrame}
            style={st.snackbar}
            testID={testID}
            onDismiss={end}
        >
            {text}
        </PaperSnackbar>
    );
};

/** The message takes room of its own, so it covers no control. */
export const Snackbar = (): ReactElement | null => {
    const shown = use(ShownContext);
    return useIsFocused() && shown ? <Bar {...shown} /> : null;
};
